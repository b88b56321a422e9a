import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useIsDesktop, useServices } from '../../providers/services';
import { formatCount } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { Button } from '../Common/Button';
import { Status } from '../Common/Status';
import { Pill } from '../Home/Pills';
import { useStyles } from './style';
import { describeCounts, describeFailure, describeLastRun, describeProgress } from './syncMessages';
import { useConflicts } from './useSync';

/** None on a desktop, where each automatic sync would move the page under the pointer. */
function useCancel() {
    const { routeSync } = useServices();
    const isRunning = useAppSelector((state) => state.sync.phase !== 'idle');
    if (useIsDesktop() || !isRunning) return null;
    return { label: 'Cancel sync', onPress: () => routeSync.cancel() };
}

/** Route Sync's progress, its result and when it last ran. */
export function SyncReport({ onPage }: { onPage?: boolean }) {
    const styles = useStyles();
    const go = useGo();
    const sync = useAppSelector((state) => state.sync);
    const hasAccount = useAppSelector((state) => state.account.user !== null);
    const [first, ...rest] = useConflicts();
    const cancel = useCancel();
    const failure = describeFailure(sync);
    if (!hasAccount) return null;
    return (
        <View style={styles.report}>
            {failure && <Status icon="cloud-alert" tone="danger" text={failure} />}
            <Status
                icon="sync"
                text={
                    sync.phase === 'idle'
                        ? dotted(describeLastRun(sync), describeCounts(sync))
                        : describeProgress(sync)
                }
            />
            {cancel && <Button look={onPage ? 'onPage' : 'quiet'} {...cancel} />}
            {first && (
                <Button
                    icon="call-split"
                    label={`Settle ${formatCount(rest.length + 1, 'conflict')}`}
                    onPress={() => go.page('Conflict', { id: first.id })}
                />
            )}
        </View>
    );
}

/** On the map: the progress of a sync, or else the first conflict. */
export function SyncPill() {
    const go = useGo();
    const sync = useAppSelector((state) => state.sync);
    const [first] = useConflicts();
    const cancel = useCancel();
    if (cancel)
        return (
            <Pill
                icon="sync"
                title={describeProgress(sync)}
                detail={describeLastRun(sync)}
                onPress={() => go.tab('Library')}
                close={cancel}
            />
        );
    return (
        first && (
            <Pill
                icon="call-split"
                title={first.name}
                detail="Conflict · choose a version"
                onPress={() => go.page('Conflict', { id: first.id })}
            />
        )
    );
}
