import { GLUE } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { DAMAGED } from '../../services/library/Library';
import type { Summary, SyncState } from '../../storage/summaries';
import { Status, type StatusProps } from '../Common/Status';

const BADGES: Record<SyncState, StatusProps> = {
    local: { icon: 'cloud-off-outline', text: 'On this device only' },
    pending: { icon: 'cloud-upload-outline', text: 'Pending' },
    synced: { icon: 'cloud-check', text: 'Synced', tone: 'good' },
    conflict: { icon: 'alert-circle', text: 'Conflict · choose a version', tone: 'danger' },
};

export function SyncBadge({ summary }: { summary: Summary }) {
    const badge = BADGES[summary.sync_state];
    if (summary.damaged || summary.refusal === DAMAGED)
        return <Status icon="file-alert-outline" tone="danger" text={DAMAGED} />;
    if (summary.refusal)
        return (
            <Status icon="cloud-alert" tone="danger" text={dotted(badge.text, summary.refusal)} />
        );
    const fromDesktop =
        summary.kind === 'route' &&
        summary.origin === 'desktop' &&
        summary.sync_state !== 'conflict';
    return <Status {...badge} text={dotted(badge.text, fromDesktop && `from${GLUE}desktop`)} />;
}
