import { type Bbox, bboxOf, outlineOf, type SyncItem } from '@hachure/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { Pages } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { useConflictQuery } from '../../queries/library.queries';
import { formatMoment } from '../../services/format/dates';
import { bestReference } from '../../services/format/references';
import type { ConflictSide } from '../../services/sync/merge';
import { linesOf } from '../../storage/recordLines';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { Column, Page } from '../Common/Page';
import { QueryState } from '../Common/QueryState';
import { Text } from '../Common/Text';
import { DamagedRecord } from '../Library/DamagedRecord';
import { ItemOnMap } from '../Library/ItemOnMap';
import { RecordFigures } from '../Library/RecordFigures';
import { InsetMap } from '../Map/InsetMap';
import { usePrompts, useTask } from '../Prompts/usePrompts';

const SIDES = { mine: 'This device', theirs: 'Another device' };

interface Version {
    side: ConflictSide;
    item: SyncItem;
}

/** Both maps show the same ground, so that the difference is plain. */
function bboxOfBoth(items: SyncItem[]): Bbox | null {
    const points = items.flatMap((item) =>
        outlineOf(item.kind === 'waypoint' ? [item.record] : linesOf(item).flat()),
    );
    return points.length > 0 ? bboxOf(points) : null;
}

function VersionCard({
    side,
    item,
    bbox,
    onKeep,
}: Version & { bbox: Bbox | null; onKeep(): void }) {
    const settings = useAppSelector((state) => state.settings);
    const { name, deleted, updated_at } = item.record;
    return (
        <Card role="group" aria-label={SIDES[side]}>
            <View>
                <Text type="row">{SIDES[side]}</Text>
                <Text>{name}</Text>
                <Text type="detail" tone="muted">
                    {deleted ? 'Deleted' : 'Changed'} {formatMoment(updated_at)}
                </Text>
            </View>
            {!deleted && bbox && (
                <InsetMap bbox={bbox} heightPt={160}>
                    <ItemOnMap item={item} />
                </InsetMap>
            )}
            {!deleted &&
                (item.kind === 'waypoint' ? (
                    <Text type="strong">{bestReference(settings, item.record).text}</Text>
                ) : (
                    <RecordFigures record={item.record} />
                ))}
            <Button
                look={deleted ? 'danger' : 'main'}
                label={deleted ? 'Keep it deleted' : 'Keep this version'}
                onPress={onKeep}
            />
        </Card>
    );
}

function Versions({ mine, theirs }: Record<ConflictSide, SyncItem>) {
    const go = useGo();
    const { routeSync } = useServices();
    const { attempt, confirm } = usePrompts();
    const bbox = useMemo(() => bboxOfBoth([mine, theirs]), [mine, theirs]);
    const versions: Version[] = [
        { side: 'mine', item: mine },
        { side: 'theirs', item: theirs },
    ];
    if (Date.parse(theirs.record.updated_at) > Date.parse(mine.record.updated_at))
        versions.reverse();

    async function keep(side: ConflictSide) {
        const message = 'The other version will go, from all your devices.';
        if (!(await confirm({ title: 'Keep this one?', message, yes: 'Keep' }))) return;
        await attempt('Your choice was not saved', async () => {
            await routeSync.resolveConflict(mine.record.id, side);
            go.back();
            void routeSync.run('unasked');
        });
    }

    return (
        <>
            <Text tone="muted">
                This {mine.kind} was changed on two devices. Choose which version to keep. The newer
                is on top.
            </Text>
            {versions.map((version) => (
                <VersionCard
                    key={version.side}
                    {...version}
                    bbox={bbox}
                    onKeep={() => keep(version.side)}
                />
            ))}
        </>
    );
}

function Conflict({ id }: { id: string }) {
    const { routeSync } = useServices();
    const fetching = useTask('It could not be fetched', () => routeSync.fetchAgain(id));
    const query = useConflictQuery(id);
    if (query.currentData === undefined) return <QueryState query={query} what="the versions" />;
    if (query.currentData === null) return <EmptyState icon="check" title="This is settled" />;
    const { summary, mine, theirs } = query.currentData;
    if (!mine) return <DamagedRecord summary={summary} />;
    if (theirs) return <Versions mine={mine} theirs={theirs} />;
    return (
        <EmptyState
            icon="file-alert-outline"
            title="The other version is damaged"
            message="It cannot be read from this device’s storage. The copy on your account is not affected."
        >
            <Button label="Fetch it from your account" {...fetching} />
        </EmptyState>
    );
}

export function ConflictScreen({ route }: NativeStackScreenProps<Pages, 'Conflict'>) {
    return (
        <Page title="Two versions">
            <Column>
                <Conflict id={route.params.id} />
            </Column>
        </Page>
    );
}
