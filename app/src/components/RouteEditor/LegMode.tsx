import type { LegMode } from '@hachure/core';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../providers/services';
import { settingsChanged } from '../../reducer/settings.reducer';
import { SquareButton } from '../Common/Button';
import { Chips } from '../Common/Chips';
import { usePrompts } from '../Prompts/usePrompts';

export const LEG_ICONS = { walk: 'walk', cycle: 'bike', straight: 'vector-line' } as const;
const MODES = [
    ['walk', 'Walk'],
    ['cycle', 'Cycle'],
    ['straight', 'Straight'],
] as const;

function useLegMode() {
    const dispatch = useDispatch();
    return {
        value: useAppSelector((state) => state.settings.leg_mode),
        onChange: (leg_mode: LegMode) => dispatch(settingsChanged({ leg_mode })),
    };
}

/** Chooses how the next leg is drawn. */
export function LegModeChips() {
    return <Chips on="map" label="Next leg" options={MODES} {...useLegMode()} />;
}

/** The same choice behind one button, for a small screen. */
export function LegModeButton() {
    const { menu } = usePrompts();
    const { value, onChange } = useLegMode();
    const items = MODES.map(([mode, label]) => ({
        label,
        icon: LEG_ICONS[mode],
        onPress: () => onChange(mode),
    }));
    return (
        <SquareButton
            label={`Next leg: ${value}`}
            icon={LEG_ICONS[value]}
            tone="mint"
            onPress={() => menu('Next leg', items)}
        />
    );
}
