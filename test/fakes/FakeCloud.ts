import {
    NAME_MAX_CHARS,
    type PullPage,
    ROUTE_MAX_POINTS,
    type ServerCopy,
    type SyncItem,
    type Write,
    type WriteResult,
} from '@hachure/core';

type Row = ServerCopy & { run_id?: string };

const copyOf = ({ run_id, ...copy }: Row): ServerCopy => copy;

/** One account's routes, tracks and waypoints, as the server keeps them. */
export class FakeCloud {
    private rows = new Map<string, Row>();
    private issuedVersions = [new Date(0).toISOString()];
    private clockMs = 0;

    applyWrite({ write_id, base_version, ...item }: Write, run_id?: string): WriteResult {
        const nameChars = [...item.record.name].length;
        if (
            nameChars < 1 ||
            nameChars > NAME_MAX_CHARS ||
            (item.kind === 'route' && item.record.points.length > ROUTE_MAX_POINTS)
        ) {
            return { write_id, status: 'refused', message: 'It is past the limits.' };
        }
        const server = this.rows.get(item.record.id);
        if (server?.write_id === write_id)
            return { write_id, status: 'stored', version: server.version };
        if (server && server.version > (base_version ?? ''))
            return { write_id, status: 'conflict', server: copyOf(server) };
        return { write_id, status: 'stored', version: this.put(item, write_id, run_id) };
    }

    page(since: string | null, size: number, runId?: string): PullPage {
        const newer = [...this.rows.values()].filter(({ version }) => version > (since ?? ''));
        const page = newer.slice(0, size);
        const more = newer.length > size;
        return {
            changes: page.filter(({ run_id }) => !runId || run_id !== runId).map(copyOf),
            cursor: page.at(-1)?.version ?? since,
            more,
            newest_version: more ? this.issuedVersions.at(-1) : undefined,
        };
    }

    restorePointBefore(version: string): string | undefined {
        const latest = this.issuedVersions.findLast((issued) => issued <= version);
        return latest === version ? undefined : latest;
    }

    /** Gives the function that restores it. Time goes on regardless. */
    backUp(): () => void {
        const [rows, issuedVersions] = [new Map(this.rows), [...this.issuedVersions]];
        return () => {
            this.rows = new Map(rows);
            this.issuedVersions = [...issuedVersions];
        };
    }

    private put(item: SyncItem, write_id: string, run_id?: string): string {
        const version = new Date(++this.clockMs).toISOString();
        this.issuedVersions.push(version);
        if (item.record.deleted && item.kind === 'route') item.record.points = [];
        if (item.record.deleted && item.kind === 'track') item.record.segments = [];
        // Deleting first keeps the map in version order.
        this.rows.delete(item.record.id);
        this.rows.set(item.record.id, { ...item, version, write_id, run_id });
        return version;
    }
}
