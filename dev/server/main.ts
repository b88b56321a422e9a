import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { OPEN_DATA_DIR } from '../../test/support/openDataDir';
import { databaseNameOf, devDatabaseUrl, ensureDatabase } from './database';
import { importFoundPlaces } from './places';
import { LOGINS } from './seed/logins';
import { type Backend, startBackend } from './startBackend';

const DEV_DIR = join(__dirname, '..');
const APP_PORT = process.env.DEV_APP_PORT || '8081';
/** This machine's address on the LAN, for a phone's development build. Otherwise all is loopback. */
const LAN_HOST = process.env.DEV_HOST || undefined;

function startApp(controlUrl: string) {
    const reach = LAN_HOST ? '--lan' : '--localhost';
    const command = [require.resolve('expo/bin/cli'), 'start', '--web', reach, '--port', APP_PORT];
    return spawn(process.execPath, command, {
        cwd: DEV_DIR,
        stdio: ['ignore', 'inherit', 'inherit'],
        env: {
            ...process.env,
            EXPO_PUBLIC_DESK_URL: controlUrl,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            BROWSER: 'none',
        },
    });
}

/** Builds the desktop app for the API to serve, at low priority so the phone app starts first. */
function buildDesktop() {
    const build = spawn('npm', ['run', 'build', '-w', 'desktop'], {
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    setPriority(build.pid!, constants.priority.PRIORITY_LOW);
    return build.on('exit', (code) => {
        if (code !== null)
            console.log(`The desktop companion ${code ? 'failed to build' : 'is built'}.`);
    });
}

function startupMessage({ apiUrl, controlUrl }: Backend): string {
    const logins = LOGINS.map(
        ({ email, password, note }) => `  ${email.padEnd(20)} ${password}  ${note}`,
    );
    return [
        `\nOpen Hachure at http://localhost:${APP_PORT}`,
        `The desktop companion is at ${apiUrl}, once it says below that it is built.\n`,
        `  API   ${apiUrl}  (described at /openapi.json)`,
        `  Control server  ${controlUrl}  (the fake store and the mailbox)\n`,
        ...logins,
        '\nCtrl+C stops everything.\n',
    ].join('\n');
}

/** Expo would ask for another port, where nobody can answer. */
async function requireFreePort(port: number): Promise<void> {
    const probe = createServer().listen(port);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
}

async function main(): Promise<void> {
    await requireFreePort(Number(APP_PORT));
    const databaseUrl = devDatabaseUrl();
    await ensureDatabase(databaseUrl);
    console.log('Preparing the database, the sample maps, the gazetteer and the test logins…');
    const backend = await startBackend({
        databaseUrl,
        dataDir: join(DEV_DIR, '../.data', databaseNameOf(databaseUrl)),
        samplesDir: join(DEV_DIR, 'maps'),
        openDataDir: OPEN_DATA_DIR,
        withPlaces: true,
        host: LAN_HOST,
        apiPort: Number(process.env.DEV_API_PORT || 3100),
        controlPort: Number(process.env.DEV_DESK_PORT || 3101),
    });
    if (OPEN_DATA_DIR) await importFoundPlaces(backend.operator, OPEN_DATA_DIR);
    console.log(startupMessage(backend));

    const app = startApp(backend.controlUrl);
    const desktopBuild = buildDesktop();
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => app.kill());
    const [exitCode] = await once(app, 'exit');
    desktopBuild.kill();
    await backend.close();
    process.exitCode = app.killed ? 0 : exitCode;
}

main().catch((error: NodeJS.ErrnoException) => {
    console.error(`\n${error.message}`);
    if (error.code === 'EADDRINUSE') {
        console.error(
            'Stop whatever has that port, or set DEV_APP_PORT, DEV_API_PORT and DEV_DESK_PORT.',
        );
    }
    process.exit(1);
});
