import { useServices } from '../../providers/services';
import { isOnServer, type Summary } from '../../storage/summaries';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { useTask } from '../Prompts/usePrompts';
import { useDeleteRecord } from './useDeleteRecord';

export function DamagedRecord({ summary }: { summary: Summary }) {
    const { routeSync } = useServices();
    const remove = useDeleteRecord(summary);
    const fetching = useTask('It could not be fetched', () => routeSync.fetchAgain(summary.id));
    const isOnAccount = isOnServer(summary);
    return (
        <EmptyState
            icon="file-alert-outline"
            title={`This ${summary.kind} is damaged`}
            message={`Part of it cannot be read from this device’s storage. ${
                isOnAccount
                    ? 'The copy on your account is not affected.'
                    : 'Nothing else is affected.'
            }`}
        >
            {isOnAccount && <Button label="Fetch it from your account" {...fetching} />}
            <Button
                look="warning"
                label={isOnAccount ? 'Delete everywhere' : 'Delete'}
                onPress={remove}
            />
        </EmptyState>
    );
}
