import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { centredOnUserChanged } from '../../reducer/map.reducer';
import { selectFreshFix } from '../../reducer/position.reducer';
import { SquareButton } from '../Common/Button';
import { useLocationAccess } from '../Walking/useLocationAccess';
import { LayersPanel } from './LayersPanel';

export function LayersButton() {
    const [open, setOpen] = useState(false);
    return (
        <>
            <SquareButton label="Layers" icon="layers" onPress={() => setOpen(true)} />
            {open && <LayersPanel onClose={() => setOpen(false)} />}
        </>
    );
}

export function LocateButton() {
    const dispatch = useDispatch();
    const withLocation = useLocationAccess();
    const following = useAppSelector((state) => state.map.centredOnUser);
    const hasFix = useAppSelector((state) => selectFreshFix(state) !== null);
    const follow = () => dispatch(centredOnUserChanged(true));
    if (useIsDesktop()) return null;
    return following ? (
        <SquareButton
            label="Stop following me"
            icon={hasFix ? 'crosshairs-gps' : 'crosshairs-question'}
            tone="mint"
            onPress={() => dispatch(centredOnUserChanged(false))}
        />
    ) : (
        <SquareButton
            label="Locate me"
            icon="crosshairs"
            onPress={() => withLocation('show where you are', follow)}
        />
    );
}
