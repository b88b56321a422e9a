import type { Collection } from '@hachure/core';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../providers/services';
import { UNKNOWN_ERROR } from '../../services/errors';
import { formatBytes, formatDuration, formatWhole, GLUE } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import {
    selectCollectionProgress,
    selectCollectionSheets,
} from '../../services/maps/collectionStatus';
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
    import_stopped: { icon: 'alert-circle', text: 'Import cut off', tone: 'danger' },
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
    unavailable: 'Our server cannot supply this sheet just now. Try again later.',
    corrupt: 'Part of it kept arriving damaged. Try again on another network.',
    mobile_data_spent: 'A poor signal used up the mobile data that you agreed to.',
    unknown: UNKNOWN_ERROR,
    no_space: 'Not enough space. Clear some, then try again.',
    not_owned: 'This map is not on your account.',
    newer_format: 'This edition needs a newer version of Hachure.',
    import_stopped: 'Import the file again, or download the rest.',
};

/** iOS suspends a hidden app within seconds, and Android freezes one when it chooses. */
const KEEP_OPEN = 'Keep Hachure open until it finishes.';
const ACTIVE: MapStatus[] = ['downloading', 'importing', 'updating', 'repairing'];

export interface StatusText {
    line: StatusProps;
    warning?: StatusProps;
    advice?: string;
    share: number | null;
    figures?: string;
}

const formatShare = ({ doneBytes, totalBytes }: { doneBytes: number; totalBytes: number }) =>
    `${formatBytes(doneBytes)} of ${formatBytes(totalBytes)}`;

/** A sheet's download status, in words. */
export function useMapStatusText(id: string): StatusText {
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
          }
        : null;
    const progress = live ?? held;
    const timeLeft = live?.leftS ? `${formatDuration(Math.max(1, live.leftS))} left` : false;
    const problem = map?.problem ? PROBLEMS[map.problem] : undefined;
    return {
        line: map?.damaged && status === 'failed' ? DAMAGED : LINES[status],
        warning: map?.damaged && map.state === 'queued' ? DAMAGED : undefined,
        advice: ACTIVE.includes(status) ? KEEP_OPEN : problem,
        share: progress && progress.doneBytes / progress.totalBytes,
        figures: progress ? dotted(formatShare(progress), timeLeft) : undefined,
    };
}

/** A collection shows its first unfinished sheet's status, and one bar for all its downloads. */
export function useCollectionStatusText(collection: Collection): StatusText {
    const { onDevice, usable, absent, unfinished, outdated } = useAppSelector((state) =>
        selectCollectionSheets(state, collection),
    );
    const progress = useAppSelector(
        (state) => selectCollectionProgress(state, collection),
        shallowEqual,
    );
    const deleting = onDevice.find(({ state }) => state === 'deleting')?.sheet;
    const leading = unfinished[0] ?? deleting ?? outdated[0];
    const text = useMapStatusText((leading ?? usable[0]?.sheet)?.id ?? '');

    if (progress) {
        const { doneCount, totalCount, doneBytes, totalBytes } = progress;
        const sheets =
            totalCount > 1 &&
            ['sheet', formatWhole(doneCount + 1), 'of', formatWhole(totalCount)].join(GLUE);
        return {
            ...text,
            share: doneBytes / totalBytes,
            figures: dotted(formatShare(progress), sheets),
        };
    }
    if (leading || usable.length === 0 || absent.length === 0) return text;
    const count = `${formatWhole(usable.length)} of ${formatWhole(usable.length + absent.length)} installed`;
    return { line: { ...LINES.installed, icon: 'check-circle-outline', text: count }, share: null };
}
