import type { ReactNode } from 'react';
import { useRecordQuery } from '../../queries/library.queries';
import type { Summary } from '../../storage/summaries';
import { EmptyState } from '../Common/EmptyState';
import { Column, Page } from '../Common/Page';
import { QueryState } from '../Common/QueryState';
import { DamagedRecord } from './DamagedRecord';
import type { LineItem } from './RecordFigures';

interface RecordPageProps {
    id: string;
    children(summary: Summary, item: LineItem): ReactNode;
}

/** Opens a route or a track for a page, or says why it cannot. */
export function RecordPage({ id, children }: RecordPageProps) {
    const query = useRecordQuery(id);
    const opened = query.isError ? undefined : query.currentData;
    if (opened?.item && opened.item.kind !== 'waypoint')
        return children(opened.summary, opened.item);
    return (
        <Page title={opened?.summary.name ?? ''}>
            <Column>
                {opened === undefined && <QueryState query={query} what="it" />}
                {opened === null && (
                    <EmptyState icon="delete-outline" title="This has been deleted" />
                )}
                {opened?.item === null && <DamagedRecord summary={opened.summary} />}
                {opened?.item && <EmptyState icon="check" title="This waypoint is on the map" />}
            </Column>
        </Page>
    );
}
