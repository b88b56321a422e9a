import { once } from 'node:events';
import {
    createServer,
    type IncomingMessage,
    request as forward,
    type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** A number is a status to answer with. */
export type Fault = 'drop' | 'hang' | 'flip' | 'ignore_range' | 'portal' | number | undefined;

/** Stands between a phone and the real API, and does to requests what bad networks do. */
export class FaultyProxy {
    faultFor: (request: IncomingMessage) => Fault | Promise<Fault> = () => undefined;
    private readonly server = createServer(
        (request, response) => void this.relay(request, response).catch(() => response.destroy()),
    );

    constructor(private readonly apiUrl: string) {}

    async listen(): Promise<string> {
        await once(this.server.listen(0, '127.0.0.1'), 'listening');
        return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    }

    close(): void {
        this.server.close().closeAllConnections();
    }

    private async relay(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
        const fault = await this.faultFor(request);
        if (fault === 'hang') return;
        if (fault === 'portal') return response.end('<html>Welcome to the campsite</html>');
        if (fault === 401) request.headers.authorization = 'Bearer expired';
        else if (typeof fault === 'number') return response.writeHead(fault).end();
        // A flipped bit in Brotli can come out as another well-formed manifest. That is TLS's to catch.
        if (fault === 'flip') delete request.headers['accept-encoding'];
        if (fault === 'ignore_range') delete request.headers.range;

        const { method, headers, url } = request;
        const [answer] = (await once(
            request.pipe(forward(this.apiUrl + url, { method, headers })),
            'response',
        )) as [IncomingMessage];
        const body = await buffer(answer);
        const middle = body.length >> 1;
        if (fault === 'flip') body[middle]! ^= 0x10;
        response.writeHead(answer.statusCode!, answer.headers);
        return fault === 'drop'
            ? response.write(body.subarray(0, middle), () => response.destroy())
            : response.end(body);
    }
}
