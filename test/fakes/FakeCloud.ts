import {
    NAME_MAX_CHARS,
    type PullPage,
    ROUTE_MAX_POINTS,
    type ServerCopy,
    type SyncItem,
    type Write,
    type WriteResult,
} from '@hachure/core';

/** One account's routes, tracks and waypoints, as the server keeps them. */
export class FakeCloud {
    private readonly copies = new Map<string, ServerCopy>();
    private clockMs = 0;

    store({ write_id, base_version, ...item }: Write): WriteResult {
        const nameChars = [...item.record.name].length;
        if (
            nameChars < 1 ||
            nameChars > NAME_MAX_CHARS ||
            (item.kind === 'route' && item.record.points.length > ROUTE_MAX_POINTS)
        ) {
            return { write_id, status: 'refused', message: 'It is past the limits.' };
        }
        const server = this.copies.get(item.record.id);
        if (server?.write_id === write_id)
            return { write_id, status: 'stored', version: server.version };
        if (server && server.version !== base_version)
            return { write_id, status: 'conflict', server };
        return { write_id, status: 'stored', version: this.put(item, write_id) };
    }

    page(since: string | null, size: number): PullPage {
        const newer = [...this.copies.values()].filter(({ version }) => version > (since ?? ''));
        const changes = newer.slice(0, size);
        return { changes, cursor: changes.at(-1)?.version ?? since, more: newer.length > size };
    }

    private put(item: SyncItem, write_id: string): string {
        const version = new Date(++this.clockMs).toISOString();
        if (item.record.deleted && item.kind === 'route') item.record.points = [];
        if (item.record.deleted && item.kind === 'track') item.record.segments = [];
        // Deleting first keeps the map in version order.
        this.copies.delete(item.record.id);
        this.copies.set(item.record.id, { ...item, version, write_id });
        return version;
    }
}
