import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../providers/services';
import { formatCount } from '../../services/format/quantities';
import { exportEverything, exportWaypoints } from '../../services/library/exportGpx';
import { LIST_ORDERS, type ListOrder } from '../../services/library/listOrder';
import { SquareButton } from '../Common/Button';
import { SearchBox } from '../Common/Input';
import { ProgressBar } from '../Common/ProgressBar';
import type { LineKind } from '../Map/MapLine';
import { type MenuItem, usePrompts, useTask } from '../Prompts/usePrompts';
import { useStyles } from './style';

const ORDER_LABELS: Record<ListOrder, string> = {
    newest: 'Newest first',
    oldest: 'Oldest first',
    name: 'By name',
    longest: 'Longest first',
    shortest: 'Shortest first',
};

interface ExportButtonProps {
    waypointCount: number;
    /** Called with null when the export ends. */
    onProgress(shareDone: number | null): void;
}

function ExportButton({ waypointCount, onProgress }: ExportButtonProps) {
    const services = useServices();
    const { menu, tell } = usePrompts();
    function tellOfDamaged(count: number) {
        if (count > 0)
            void tell('Exported', `It leaves out ${formatCount(count, 'damaged record')}.`);
    }
    const waypoints = useTask('They could not be exported', () =>
        exportWaypoints(services).then(tellOfDamaged),
    );
    const everything = useTask('It could not be exported', () =>
        exportEverything(services, onProgress)
            .then(tellOfDamaged)
            .finally(() => onProgress(null)),
    );
    const items: MenuItem[] = [
        { label: 'Export everything', icon: 'folder-zip-outline', ...everything },
    ];
    if (waypointCount > 0)
        items.push({
            label: `Export ${formatCount(waypointCount, 'waypoint')}`,
            icon: 'flag-variant',
            ...waypoints,
        });
    const busy = everything.busy || waypoints.busy;
    return (
        <SquareButton
            label="Export"
            icon="export-variant"
            busy={busy}
            onPress={() => busy || menu('Export as GPX', items)}
        />
    );
}

interface ListToolsProps {
    kind: LineKind;
    search: string;
    order: ListOrder;
    waypointCount: number;
    onSearch(search: string): void;
    onOrder(order: ListOrder): void;
}

export function ListTools({
    kind,
    search,
    order,
    waypointCount,
    onSearch,
    onOrder,
}: ListToolsProps) {
    const styles = useStyles();
    const { menu } = usePrompts();
    const [exportedShare, setExportedShare] = useState<number | null>(null);
    const orders = LIST_ORDERS.map((each): MenuItem => ({
        label: ORDER_LABELS[each],
        icon: each === order ? 'radiobox-marked' : 'radiobox-blank',
        onPress: () => onOrder(each),
    }));
    return (
        <>
            <View style={styles.tools}>
                <View style={styles.search}>
                    <SearchBox
                        label={`Search ${kind}s`}
                        placeholder="Search"
                        value={search}
                        onChangeText={onSearch}
                    />
                </View>
                <SquareButton
                    label={`Sort: ${ORDER_LABELS[order]}`}
                    icon="sort"
                    onPress={() => menu('Sort', orders)}
                />
                <ExportButton waypointCount={waypointCount} onProgress={setExportedShare} />
            </View>
            {exportedShare !== null && <ProgressBar label="Exporting" share={exportedShare} />}
        </>
    );
}
