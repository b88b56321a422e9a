import { Logger } from '@nestjs/common';
import { once } from 'node:events';
import { readSettings } from './config/environment';
import { GazetteerService } from './place/gazetteer.service';
import { startServer } from './server';

/** Inside the 30 s that process managers commonly allow. */
const SHUTDOWN_GRACE_MS = 25_000;

async function main(): Promise<void> {
    const settings = readSettings(process.env);
    const server = await startServer(settings);
    const askedToStop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    Logger.log(`Listening on ${settings.host}:${server.port}`, 'Hachure');
    await server.app.get(GazetteerService).loadBundledOnce();

    await askedToStop;
    await server.stop(SHUTDOWN_GRACE_MS);
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
