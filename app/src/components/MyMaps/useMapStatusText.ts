import { useAppSelector } from '../../providers/services';
import { UNKNOWN_ERROR } from '../../services/errors';
import { formatBytes, formatDuration } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { isUnderWay, type MapStatus, selectMapStatus } from '../../services/maps/mapStatus';
import type { MapProblem } from '../../storage/installedMaps';
import type { StatusProps } from '../Common/Status';

const LINES: Record<MapStatus, StatusProps> = {
    not_installed: { icon: 'cloud-outline', text: 'Not installed' },
    queued: { icon: 'clock-outline', text: 'Queued' },
    paused: { icon: 'pause-circle-outline', text: 'Paused' },
    wifi: { icon: 'wifi-off', text: 'Waiting for Wi-Fi' },
    offline: { icon: 'cloud-off-outline', text: 'Waiting for a connection' },
    mobile_data: { icon: 'signal-cellular-2', text: 'Held to save mobile data' },
    signed_out: { icon: 'account-alert-outline', text: 'Sign in to carry on' },
    downloading: { icon: 'download', text: 'Downloading' },
    importing: { icon: 'file-import-outline', text: 'Importing' },
    updating: { icon: 'update', text: 'Updating' },
    repairing: { icon: 'wrench-outline', text: 'Repairing' },
    checking: { icon: 'magnify', text: 'Checking its files' },
    deleting: { icon: 'delete-outline', text: 'Deleting' },
    installed: { icon: 'check-circle', text: 'Installed', tone: 'good' },
    outdated: { icon: 'update', text: 'Outdated: new edition ready', tone: 'link' },
    failed: { icon: 'alert-circle', text: 'Download failed', tone: 'danger' },
};

const DAMAGED: StatusProps = {
    icon: 'alert-circle',
    text: 'Files missing or damaged',
    tone: 'danger',
};

const PROBLEMS: Record<MapProblem, string> = {
    connection: 'The connection kept failing. What arrived is kept.',
    server: 'Our server had a problem. What arrived is kept.',
    corrupt: 'Part of it kept arriving damaged. Try again on another network.',
    mobile_data_spent: 'A poor signal used up the mobile data that you agreed to.',
    unknown: UNKNOWN_ERROR,
    no_space: 'Not enough space. Clear some, then try again.',
    not_owned: 'This map is not on your account.',
    newer_format: 'This edition needs a newer version of Hachure.',
    import_stopped: 'The import was cut off. Import the file again, or download the rest.',
};

/** How a map stands, in words. */
export function useMapStatusText(id: string) {
    const status = useAppSelector((state) => selectMapStatus(state, id));
    const map = useAppSelector((state) => state.installs.maps[id]);
    const live = useAppSelector((state) => state.installs.progress[id]);

    const begun =
        map &&
        (map.state === 'downloading' ||
            (isUnderWay(map) && map.version === 0 && map.bytes_done > 0));
    const held = begun
        ? {
              doneBytes: map.version === 0 ? map.bytes_done : 0,
              totalBytes: map.size_bytes,
              leftS: null,
          }
        : null;
    const progress = live ?? held;
    return {
        status,
        line: map?.damaged && status === 'failed' ? DAMAGED : LINES[status],
        warning: map?.damaged && map.state === 'queued' ? DAMAGED : null,
        problem: map?.problem ? PROBLEMS[map.problem] : null,
        share: progress && progress.doneBytes / progress.totalBytes,
        figures:
            progress &&
            dotted(
                `${formatBytes(progress.doneBytes)} of ${formatBytes(progress.totalBytes)}`,
                progress.leftS !== null && `${formatDuration(Math.max(1, progress.leftS))} left`,
            ),
    };
}
