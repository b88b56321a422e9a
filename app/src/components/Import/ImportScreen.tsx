import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { View } from 'react-native';
import type { Pages } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import type { ImportRow } from '../../reducer/import.reducer';
import { formatCount, formatList } from '../../services/format/quantities';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { List } from '../Common/List';
import { Page } from '../Common/Page';
import { ProgressBar } from '../Common/ProgressBar';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useTask } from '../Prompts/usePrompts';
import { ImportCard } from './ImportCard';
import { useStyles } from './style';
import { usePickGpx } from './useImportFlow';

function addLabel(rows: ImportRow[]): string {
    const count = (kind: string) =>
        rows.reduce((sum, row) => sum + (row.choice === kind ? (row.waypointCount ?? 1) : 0), 0);
    const parts = ['route', 'track', 'waypoint']
        .filter(count)
        .map((kind) => formatCount(count(kind), kind));
    return parts.length > 0 ? `Add ${formatList(parts)}` : 'Done';
}

function LeftOut({ report }: { report: string[] }) {
    const styles = useStyles();
    return (
        <Card title="Left out">
            <View style={styles.report}>
                {report.map((sentence) => (
                    <Status key={sentence} icon="minus-circle-outline" text={sentence} />
                ))}
            </View>
        </Card>
    );
}

export function ImportScreen({ navigation }: NativeStackScreenProps<Pages, 'Import'>) {
    const styles = useStyles();
    const go = useGo();
    const { gpxImporter, reportFailure } = useServices();
    const { phase, shareDone, rows, report, failure } = useAppSelector((state) => state.import);
    const picking = usePickGpx();
    const adding = useTask('Not everything was added', async () => {
        const has = (kind: string) => rows.some(({ choice }) => choice === kind);
        await gpxImporter.add();
        if (!navigation.isFocused()) return;
        if (has('route') || has('track'))
            go.tab('Library', { screen: has('route') ? 'Routes' : 'Tracks' });
        else if (has('waypoint')) go.tab('Find');
        else go.back();
    });
    useEffect(() => () => reportFailure(gpxImporter.close()), [gpxImporter, reportFailure]);

    const empty =
        phase === 'choosing' || phase === 'closed' ? (
            <EmptyState
                icon="file-alert-outline"
                title="Nothing to import"
                message={failure ?? undefined}
            >
                <Button label={failure ? 'Choose another file' : 'Choose a file'} {...picking} />
            </EmptyState>
        ) : (
            <EmptyState icon="busy" title="Reading the file">
                <ProgressBar label="Reading" share={shareDone} />
            </EmptyState>
        );
    const explanation = rows.some(({ kinds }) => kinds.length > 1) && (
        <Text tone="muted">
            A route is a plan to follow. A track is a walk done, and counts in Statistics.
        </Text>
    );
    return (
        <Page title="Import">
            <List
                items={rows}
                renderRow={(row) => <ImportCard row={row} />}
                header={explanation}
                empty={empty}
                footer={report.length > 0 && <LeftOut report={report} />}
            />
            {rows.length > 0 && (
                <View style={styles.foot}>
                    {phase === 'adding' && rows.length > 1 && (
                        <ProgressBar label="Adding" share={shareDone} />
                    )}
                    <Button label={addLabel(rows)} {...adding} />
                </View>
            )}
        </Page>
    );
}
