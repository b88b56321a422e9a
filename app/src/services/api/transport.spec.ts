import { createClock } from '@sinonjs/fake-timers';
import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { until } from '../../../../test/support/until';
import { SilenceError } from '../../ports/Api';
import { Transport } from './transport';

const server = createServer();
let time, clock, transport: Transport;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
    time = createClock();
    clock = {
        nowMs: () => time.now,
        after: jest.fn((delayMs, action) =>
            time.clearTimeout.bind(time, time.setTimeout(action, delayMs)),
        ),
    };
    const baseURL = `http://127.0.0.1:${server.address().port}`;
    transport = new Transport(axios.create({ baseURL, proxy: false }), clock);
});

const timersSet = (count: number) => until(() => clock.after.mock.calls.length >= count);

test('a request is given up after 30 seconds of silence', async () => {
    const call = transport.get('/');
    await once(server, 'request');
    time.tick(30_000);
    await expect(call).rejects.toThrow(SilenceError);
});

test('an answer may take minutes, so long as it keeps coming', async () => {
    const call = transport.get('/');
    const [, response] = await once(server, 'request');
    for (const [index, character] of [...'[1,2,3,4]'].entries()) {
        time.tick(25_000);
        response.write(character);
        await timersSet(index + 2);
    }
    response.end();
    expect(await call).toEqual([1, 2, 3, 4]);
});

test('an upload that the system has buffered gets time to leave on a slow link', async () => {
    const call = transport.post('/', new ArrayBuffer(1_000_000));
    const [request, response] = await once(server, 'request');
    await once(request.resume(), 'end');
    await until(() => clock.after.mock.lastCall[0] > 100_000);
    time.tick(90_000);
    response.end('{}');
    expect(await call).toEqual({});
});

test("a proxy's 401, without our JSON, still means signing in", async () => {
    const call = transport.get('/');
    (await once(server, 'request'))[1].writeHead(401).end('<html>Unauthorized</html>');
    await expect(call).rejects.toMatchObject({ code: 'signed_out' });
});
