import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface Mail {
    to: string;
    subject: string;
    text: string;
    received_at: string;
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;

/** A real SMTP server on loopback, which keeps what it is sent and delivers nothing. */
export async function openMailbox() {
    const newestFirst: Mail[] = [];
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData(stream, { envelope }, done) {
            simpleParser(stream).then(({ subject = '', text = '' }) => {
                const to = envelope.rcptTo.map(({ address }) => address).join(', ');
                newestFirst.unshift({ to, subject, text, received_at: new Date().toISOString() });
                done();
            }, done);
        },
    });
    const socket = server.listen(0, '127.0.0.1');
    await once(socket, 'listening');
    const { address: host, port } = socket.address() as AddressInfo;
    return {
        smtp: { host, port, requireTLS: false },
        newestFirst,
        close: () => new Promise<void>((closed) => server.close(closed)),
    };
}
