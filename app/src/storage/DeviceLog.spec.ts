import { FakeClock } from '../../../test/fakes/FakeClock';
import { memoryKeyValues } from '../../../test/fakes/memory';
import { DeviceLog, LOG_MAX_CHARS } from './DeviceLog';

const newLog = (preferences = memoryKeyValues()) => new DeviceLog(preferences, new FakeClock());

test.each([
    ['No height at 54.4542, -3.2116', 'No height at … …'],
    ['Cannot draw NY 215 072', 'Cannot draw NY … …'],
    ['Missing maps/gb.25k.ny20/tiles/15/16091/10447', 'Missing …'],
    ['No account for walker@example.com', 'No account for …'],
    ['Refused Bearer qwertyuiopasdfghjklzxcvbnmQWERTYUIOPASDFGHJ', 'Refused Bearer …'],
    ['Unexpected token in "Row Head, Wasdale"', 'Unexpected token in "…"'],
    ["Cannot read property 'lat' of undefined", "Cannot read property 'lat' of undefined"],
])('%s is logged as %s', async (message, logged) => {
    const log = newLog();
    log.error('Testing', new TypeError(message));
    const [first, ...frames] = (await log.read()).trimEnd().split('\n');
    expect(first.replace(/^\S+ /, '')).toBe(`Testing: TypeError: ${logged}`);
    expect(frames.join()).toMatch(/^( {4}at [^/]+ \d+:\d+,?)+$/);
});

test('the log keeps its newest whole entries, within its limit, across a restart', async () => {
    const preferences = memoryKeyValues();
    const log = newLog(preferences);
    for (let count = 1; count <= 1000; count++) log.error(`Event ${count}`, new Error('Failed'));
    await log.read();

    const text = await newLog(preferences).read();
    expect(text.length).toBeLessThanOrEqual(LOG_MAX_CHARS);
    expect(text).toMatch(/^\d{4}-\S+ Event \d{3}: [^]*Event 1000: /);
});

test('an error on a full disk can still be shared', async () => {
    const log = newLog({
        ...memoryKeyValues(),
        setItem: () => Promise.reject(new Error('ENOSPC')),
    });
    log.error('Saving', 'Failed');
    expect(await log.read()).toContain('Saving: Failed');
});
