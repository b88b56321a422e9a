import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { until } from './until';

const DIST = join(__dirname, '../../api/dist');

/** With DATABASE_URL and MAPS_DIR, the least that the server starts on. */
export const BEHIND_A_PROXY = {
    TLS_PROXY_HOPS: '1',
    SMTP_HOST: '127.0.0.1',
    MAIL_FROM: 'maps@example.com',
};

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/** Runs what `npm start` runs, in a process of its own, on a free port. */
export async function startProductionServer(settings: NodeJS.ProcessEnv, nodeFlags: string[] = []) {
    const child = spawn(process.execPath, [...nodeFlags, join(DIST, 'main.js')], {
        env: { HOST: '127.0.0.1', PORT: '0', ...settings },
    });
    const exited = once(child, 'close');
    const isUp = () => child.exitCode === null && child.signalCode === null;
    let log = '';
    for (const output of [child.stdout, child.stderr]) output.on('data', (text) => (log += text));
    const port = await until(() => {
        if (!isUp()) throw new Error(`The server did not start: ${log}`);
        return /Listening on \S+:(\d+)/.exec(log)?.[1];
    });
    return {
        url: `${settings.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`,
        process: child,
        isUp,
        log: () => log,
        async stop(): Promise<void> {
            child.kill('SIGTERM');
            await exited;
        },
    };
}

/** Runs what `npm run operator` runs, and gives what it printed. */
export async function runOperator(env: NodeJS.ProcessEnv, ...words: string[]): Promise<string> {
    const command = [join(DIST, 'operator/main.js'), ...words];
    return (await promisify(execFile)(process.execPath, command, { env })).stdout.trim();
}
