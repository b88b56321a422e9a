import type { PullPage, PushResults, Route, SyncItem, Track, Waypoint, Write } from '@hachure/core';
import { randomUUID } from 'node:crypto';
import type { SpecUser } from './specBackend';

const TIME = '2026-05-01T09:30:00.123Z';

const named = (name: string) => ({ id: randomUUID(), name, updated_at: TIME, deleted: false });
const point = (step: number) => ({
    lat: 54.4 + step / 3e6,
    lon: -3.2 - step / 7e6,
    ele: step % 900,
});

export function aRoute(fields: Partial<Route> = {}, length = 3): SyncItem {
    const points = Array.from({ length }, (_, step) => point(step));
    const figures = { distance_m: 1234.5, ascent_m: null };
    return {
        kind: 'route',
        record: { ...named('Corridor'), ...figures, points, origin: 'phone', ...fields },
    };
}

export function aTrack(fields: Partial<Track> = {}, length = 3): SyncItem {
    const fix = (step: number) => ({
        ...point(step),
        t: 1.7e12 + step * 1000,
        acc_m: 4.5,
        speed_ms: null,
    });
    const segments = [Array.from({ length }, (_, step) => fix(step))];
    const figures = { distance_m: 1234.5, moving_s: 900, ascent_m: 80.25, max_speed_ms: 1.7 };
    const times = { started_at: TIME, ended_at: null };
    return {
        kind: 'track',
        record: { ...named('Ridge'), ...figures, ...times, segments, ...fields },
    };
}

export function aWaypoint(fields: Partial<Waypoint> = {}): SyncItem {
    return { kind: 'waypoint', record: { ...named('Cairn'), lat: 54.45, lon: -3.21, ...fields } };
}

export function writeOf(item: SyncItem, base_version: string | null = null, edits = {}): Write {
    const record = { ...item.record, ...edits };
    return { ...item, record, base_version, write_id: randomUUID() } as Write;
}

export async function push(
    { calls }: SpecUser,
    ...writes: Write[]
): Promise<PushResults['results']> {
    return (await calls.post('/sync/push').send({ writes }).expect(200)).body.results;
}

export async function pull({ calls }: SpecUser, since: string | null = null): Promise<PullPage> {
    return (await calls.get('/sync/pull').query({ since }).expect(200)).body;
}
