import { once } from 'node:events';
import {
    type AddressInfo,
    connect,
    createServer,
    type NetConnectOpts,
    type Socket,
} from 'node:net';

/** Relays TCP to a local server, counting the bytes. Its connections can die without a word. */
export class TcpRelay {
    relayedBytes = 0;
    private readonly sockets: Socket[] = [];
    private readonly server = createServer((client) => {
        const upstream = connect(this.target);
        this.relay(client, upstream);
        this.relay(upstream, client);
    });

    constructor(private readonly target: NetConnectOpts) {}

    async listen(): Promise<number> {
        await once(this.server.listen(0, '127.0.0.1'), 'listening');
        return (this.server.address() as AddressInfo).port;
    }

    /** Those that are open now carry nothing more, not even a close. New ones work. */
    silenceConnections(): void {
        for (const socket of this.sockets) socket.unpipe();
    }

    close(): void {
        this.server.close();
        for (const socket of this.sockets) socket.destroy();
    }

    private relay(from: Socket, to: Socket): void {
        this.sockets.push(from);
        from.on('data', ({ length }) => (this.relayedBytes += length));
        from.on('error', () => to.destroy()).pipe(to);
    }
}
