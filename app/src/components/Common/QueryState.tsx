import { Button } from './Button';
import { EmptyState } from './EmptyState';

export interface Query {
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
}

/** Stands in for a query's data: a spinner, or why it failed with a way to try again. */
export function QueryState({ query, what }: { query: Query; what: string }) {
    if (!query.error) return <EmptyState icon="busy" title={`Opening ${what}`} />;
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={`Could not open ${what}`}
            message={String(query.error)}
        >
            <Button label="Try again" busy={query.isFetching} onPress={query.refetch} />
        </EmptyState>
    );
}
