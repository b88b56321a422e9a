import { useAppSelector, useServices } from '../../providers/services';
import { type Pin, pinChanged, targetChosen } from '../../reducer/map.reducer';
import { GRID_NAMES, referenceIn } from '../../services/format/references';
import { exportGpx } from '../../services/library/exportGpx';
import { Button, ButtonRow } from '../Common/Button';
import { Text } from '../Common/Text';
import { BottomPanel } from '../Prompts/Overlays';
import { usePrompts } from '../Prompts/usePrompts';
import { useOpenEditor } from '../RouteEditor/useOpenEditor';
import { useLocationAccess } from '../Walking/useLocationAccess';
import { useDistanceAndBearing } from '../Walking/useDistanceAndBearing';
import { ReferenceRow } from './ReferenceRow';
import { useStyles } from './style';
import { Surroundings } from './Surroundings';

export const DROPPED_PIN = 'Dropped pin';
const GRIDS = ['osgb', 'latlon', 'utm'] as const;

function OpenPointPanel({ pin: { name, at, waypointId } }: { pin: Pin }) {
    const styles = useStyles();
    const { device, library, store } = useServices();
    const { askName, attempt, confirm } = usePrompts();
    const withLocation = useLocationAccess();
    const grid_figures = useAppSelector((state) => state.settings.grid_figures);
    const openEditor = useOpenEditor();
    const way = useDistanceAndBearing(at);
    const close = () => store.dispatch(pinChanged(null));

    function startRoute() {
        close();
        void openEditor(at);
    }
    function goTo() {
        store.dispatch(targetChosen({ name, at, waypointId }));
        close();
        void withLocation('guide you there');
    }
    const add = () =>
        askName({
            title: 'Add waypoint',
            suggestion: name === DROPPED_PIN ? '' : name,
            save: (chosen) =>
                library.add([{ kind: 'waypoint', record: { name: chosen, ...at } }]).then(close),
        });
    const rename = (id: string) =>
        askName({
            title: 'Rename waypoint',
            suggestion: name,
            save: (chosen) => library.rename(id, chosen).then(close),
        });
    const share = () =>
        attempt('It could not be exported', () =>
            exportGpx({ device }, { kind: 'waypoint', record: { name, ...at } }),
        );
    async function remove(id: string) {
        if (
            !(await confirm({
                title: `Delete ${name}?`,
                message: 'It cannot be brought back.',
                yes: 'Delete',
                danger: true,
            }))
        )
            return;
        await attempt('It could not be deleted', () => library.remove(id).then(close));
    }

    return (
        <BottomPanel undimmed title={name} onClose={close}>
            <Surroundings at={at} name={name} />
            {way && (
                <Text type="detail" tone="muted" style={styles.way}>
                    {way}
                </Text>
            )}
            {GRIDS.map((grid) => (
                <ReferenceRow
                    key={grid}
                    label={GRID_NAMES[grid]}
                    text={referenceIn({ grid, grid_figures }, at)}
                />
            ))}
            <Button label="Start route here" onPress={startRoute} />
            <ButtonRow>
                {waypointId ? (
                    <Button look="quiet" label="Rename" onPress={() => rename(waypointId)} />
                ) : (
                    <Button look="quiet" label="Add waypoint" onPress={add} />
                )}
                {!device.desktop && <Button look="quiet" label="Go to" onPress={goTo} />}
            </ButtonRow>
            {waypointId && (
                <ButtonRow>
                    <Button look="plain" label="Export GPX" onPress={share} />
                    <Button
                        look="warning"
                        label="Delete waypoint"
                        onPress={() => remove(waypointId)}
                    />
                </ButtonRow>
            )}
        </BottomPanel>
    );
}

export function PointPanel() {
    const pin = useAppSelector((state) => state.map.pin);
    return pin?.panelOpen && <OpenPointPanel pin={pin} />;
}
