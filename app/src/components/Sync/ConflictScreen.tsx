import { type Bbox, bboxOf, outlineOf, type SyncItem } from '@hachure/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { View } from 'react-native';
import type { Pages } from '../../navigation/routes';
import { useAppSelector, useServices } from '../../providers/services';
import type { Services } from '../../services/createServices';
import { formatMoment } from '../../services/format/dates';
import { bestReference } from '../../services/format/references';
import { dotted } from '../../services/format/text';
import { resolveConflict } from '../../services/sync/merge';
import { sketchOf } from '../../storage/records';
import { readConflictCopy } from '../../storage/syncTables';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { Column, Page } from '../Common/Page';
import { Text } from '../Common/Text';
import { useLibrary } from '../Common/useLibrary';
import { ItemOnMap } from '../Library/ItemOnMap';
import { RecordFigures } from '../Library/RecordFigures';
import { InsetMap } from '../Map/InsetMap';
import { usePrompts } from '../Prompts/usePrompts';

const SIDES = { mine: 'This device', theirs: 'Another device' };

interface Version {
    side: keyof typeof SIDES;
    item: SyncItem;
}

async function readConflict({ library, database }: Services, id: string) {
    const opened = await library.open(id);
    const conflictCopy = opened && (await readConflictCopy(database, opened.summary));
    if (!conflictCopy) return null;
    const versions: Version[] = [
        { side: 'mine', item: opened.item },
        { side: 'theirs', item: conflictCopy },
    ];
    versions.sort(
        (a, b) => Date.parse(b.item.record.updated_at) - Date.parse(a.item.record.updated_at),
    );
    // Both maps show the same ground, so that the difference is plain.
    const ground = versions.flatMap(({ item }) =>
        item.kind === 'waypoint' ? outlineOf([item.record]) : (sketchOf(item)?.lines.flat() ?? []),
    );
    return {
        key: opened.summary.key,
        kind: conflictCopy.kind,
        versions,
        bbox: ground.length > 0 ? bboxOf(ground) : null,
    };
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
                <Text type="detail" tone="muted">
                    {dotted(
                        SIDES[side],
                        `${deleted ? 'deleted' : 'changed'} ${formatMoment(updated_at)}`,
                    )}
                </Text>
                <Text type="row">{name}</Text>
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

export function ConflictScreen({ route, navigation }: NativeStackScreenProps<Pages, 'Conflict'>) {
    const { id } = route.params;
    const { library, routeSync } = useServices();
    const { attempt, confirm } = usePrompts();
    const conflict = useLibrary(
        useCallback((services: Services) => readConflict(services, id), [id]),
    );

    async function keep(key: number, side: Version['side']) {
        if (
            !(await confirm({
                title: 'Keep this one?',
                message: 'The other version will go, from all your devices.',
                yes: 'Keep',
            }))
        )
            return;
        await attempt('Your choice was not saved', async () => {
            await library.change((sql) => resolveConflict(sql, key, side));
            navigation.goBack();
            void routeSync.run('unasked');
        });
    }

    return (
        <Page title="Two versions">
            <Column>
                {conflict === null && <EmptyState icon="check" title="This is settled" />}
                {conflict && (
                    <Text tone="muted">
                        This {conflict.kind} was changed in two places. Keep one. The later is
                        first.
                    </Text>
                )}
                {conflict?.versions.map((version) => (
                    <VersionCard
                        key={version.side}
                        {...version}
                        bbox={conflict.bbox}
                        onKeep={() => keep(conflict.key, version.side)}
                    />
                ))}
            </Column>
        </Page>
    );
}
