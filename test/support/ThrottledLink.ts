import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const PACKET_BYTES = 1460;
const TICK_MS = 4;

/** A TCP relay to a local server. Its connections share one speed, packet by packet. */
export class ThrottledLink {
    /** All that has reached the client, headers included. */
    deliveredBytes = 0;
    onDelivered = () => {};
    private isUp = true;
    private readonly waiting = new Map<Socket, Buffer[]>();
    private readonly server = createServer((client) => this.relay(client));
    private ticker?: NodeJS.Timeout;
    private busyUntilMs = 0;

    constructor(
        private readonly serverUrl: string,
        private readonly bytesPerS: number,
        private readonly roundTripMs: number,
    ) {}

    async listen(): Promise<string> {
        await once(this.server.listen(0, '127.0.0.1'), 'listening');
        this.ticker = setInterval(() => this.deliver(), TICK_MS);
        return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    }

    /** Going down resets every connection. */
    setUp(isUp: boolean): void {
        this.isUp = isUp;
        if (isUp) return;
        for (const client of this.waiting.keys()) client.destroy();
        this.waiting.clear();
    }

    close(): void {
        clearInterval(this.ticker);
        this.setUp(false);
        this.server.close();
    }

    private relay(client: Socket): void {
        if (!this.isUp) return void client.destroy();
        const upstream = connect(Number(new URL(this.serverUrl).port), '127.0.0.1');
        const packets: Buffer[] = [];
        const connectedAtMs = performance.now() + this.roundTripMs;
        this.waiting.set(client.setNoDelay(), packets);
        client.on('data', (chunk) => {
            const handshakeMs = Math.max(0, connectedAtMs - performance.now());
            setTimeout(() => upstream.write(chunk), handshakeMs + this.roundTripMs);
        });
        upstream.on('data', (chunk: Buffer) => {
            if (this.isIdle()) this.busyUntilMs = performance.now();
            for (let at = 0; at < chunk.length; at += PACKET_BYTES)
                packets.push(chunk.subarray(at, at + PACKET_BYTES));
        });
        upstream.on('close', () => packets.length === 0 && client.destroy());
        client.on('close', () => {
            upstream.destroy();
            this.waiting.delete(client);
        });
        for (const socket of [client, upstream]) socket.on('error', () => client.destroy());
    }

    private isIdle(): boolean {
        return [...this.waiting.values()].every((packets) => packets.length === 0);
    }

    private deliver(): void {
        while (this.busyUntilMs < performance.now() && !this.isIdle()) {
            for (const [client, packets] of this.waiting) {
                const packet = packets.shift();
                if (!packet) continue;
                client.write(packet);
                this.busyUntilMs += (1000 * packet.length) / this.bytesPerS;
                this.deliveredBytes += packet.length;
                this.onDelivered();
            }
        }
    }
}
