import { openOperatorContext, type RunningServer, type Settings, startServer } from '@hachure/api';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { allowLocalOrigins } from './crossOrigin';
import { startControlServer } from './controlServer';
import { openLocalAppStore } from './localAppStore';
import { openMailbox } from './mailbox';
import { publishSampleCollection } from './sampleCollection';
import { publishAtSamplePrice, publishSamples } from './samples';
import { seed } from './seed/seed';
import { LOCAL_SETTINGS, LOOPBACK } from './settings';

export interface BackendOptions {
    /** Of a database that exists. It is migrated here. */
    databaseUrl: string;
    /** Where published maps and the fake vendor's certificate chain are kept. */
    dataDir: string;
    /** A folder of packages to put on sale. None are unless it is given. */
    samplesDir?: string;
    /** Holds `geodata/`, from which the samples get their names, heights and paths. */
    openDataDir?: string;
    /** Loads the bundled gazetteer, which takes seconds. Sheets' landmarks are always there. */
    withPlaces?: boolean;
    host?: string;
    /** A free port is picked for 0, which is the default. */
    apiPort?: number;
    controlPort?: number;
    settings?: Partial<Settings>;
}

export type Backend = Awaited<ReturnType<typeof assemble>> & { close(): Promise<void> };

type OnClose = (step: () => Promise<void>) => void;

async function assemble(options: BackendOptions, onClose: OnClose) {
    const {
        databaseUrl,
        dataDir,
        samplesDir,
        host = LOOPBACK,
        apiPort = 0,
        controlPort = 0,
    } = options;
    await mkdir(dataDir, { recursive: true });
    const appStore = await openLocalAppStore(dataDir);
    const mailbox = await openMailbox();
    onClose(mailbox.close);

    const settings: Settings = {
        ...LOCAL_SETTINGS,
        databaseUrl,
        mapsDir: join(dataDir, 'maps'),
        host,
        port: apiPort,
        smtp: mailbox.smtp,
        appStore: appStore.settings,
        ...options.settings,
    };
    const operator = await openOperatorContext(settings);
    onClose(operator.close);
    const samples = samplesDir
        ? await publishSamples(operator, samplesDir, dataDir, options.openDataDir)
        : [];
    if (samplesDir) await publishSampleCollection(operator);
    if (options.withPlaces) await operator.gazetteer.loadBundledOnce();

    let api: RunningServer | undefined;
    async function startApi(): Promise<void> {
        api ??= await startServer(settings, allowLocalOrigins(host));
        settings.port = api.port;
    }
    /** By default it cuts off whatever is under way, as a lost signal would. */
    async function stopApi(graceMs = 0): Promise<void> {
        await api?.stop(graceMs);
        api = undefined;
    }
    await startApi();
    onClose(stopApi);
    const apiUrl = `http://${host}:${settings.port}`;

    await seed(operator, apiUrl, samples);
    const control = await startControlServer({
        host,
        port: controlPort,
        apiUrl,
        operator,
        appStore,
        mailbox,
        samples,
    });
    onClose(control.close);

    return {
        apiUrl,
        controlUrl: control.url,
        operator,
        appStore,
        mailbox,
        runningApp: () => api!.app,
        startApi,
        stopApi,
        publish: (zipPath: string) => publishAtSamplePrice(operator, zipPath),
        async grant(email: string, productId: string): Promise<void> {
            await operator.ledger.grant({
                user_id: await operator.userIdOf(email),
                product_id: productId,
            });
        },
    };
}

/** The real API with its stand-ins handed in, the test logins, and the control server beside it. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
    const closingSteps: (() => Promise<void>)[] = [];
    async function close(): Promise<void> {
        for (const step of closingSteps.splice(0)) await step();
    }
    try {
        return { ...(await assemble(options, (step) => closingSteps.unshift(step))), close };
    } catch (error) {
        await close();
        throw error;
    }
}
