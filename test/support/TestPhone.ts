import { openFile, sha256 } from '@hachure/core/node';
import { randomUUID } from 'node:crypto';
import { basename, join } from 'node:path';
import type { Api } from '../../app/src/ports/Api';
import type { Billing } from '../../app/src/ports/Billing';
import type { Connection, Device } from '../../app/src/ports/Device';
import type { Files, OpenFile } from '../../app/src/ports/Files';
import { noBilling } from '../../app/src/native/noBilling';
import { createServices, type Services } from '../../app/src/services/createServices';
import { FakeClock } from '../fakes/FakeClock';
import { FakeGps } from '../fakes/FakeGps';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { memoryKeyValues, Signal } from '../fakes/memory';
import { Lifetime } from './Lifetime';
import { nodeFiles } from './nodeFiles';
import { nodeSqlite } from './nodeSqlite';
import { tinyBasicMap } from './tinyBasicMap';

const PATIENCE_MS = 30_000;
/** Waits between retries pass at once. Longer timers, such as timeouts, wait for `clock.advance`. */
const SHORT_TIMER_MS = 15_000;

/** The app's real logic, on real SQLite and real files, with no screen. It can be killed. */
export class TestPhone {
    app!: Services;
    life = new Lifetime();
    billing: Billing = noBilling;
    /** The path that the file picker will give. */
    picked: string | null = null;
    openFileCount = 0;
    awake = false;
    readonly files: Files;
    readonly clock = new FakeClock();
    readonly gps = new FakeGps();
    readonly notifications = new FakeNotifications(this.clock);
    /** What was last handed to the clipboard or the share sheet. */
    handedOver: string[] = [];
    shared?: { fileName: string; bytes: Buffer };
    readonly openedFiles = new Signal<Promise<OpenFile[]>>();
    readonly preferences = memoryKeyValues();
    readonly secrets = memoryKeyValues();
    private connection: Connection = 'wifi';
    private connections = new Signal<Connection>();
    private foreground = new Signal<boolean>();
    private sqlite?: ReturnType<typeof nodeSqlite>;

    constructor(
        readonly folder: string,
        readonly api: Api,
        private readonly overrides: Partial<Device> = {},
    ) {
        this.files = nodeFiles(join(folder, 'files'));
    }

    get state() {
        return this.app.store.getState();
    }

    /** Builds the app without starting it. */
    build(inForeground = true): this {
        const life = (this.life = new Lifetime());
        const download: Files['download'] = (request) =>
            this.files.download({
                ...request,
                signal: AbortSignal.any([request.signal, life.signal]),
            });
        this.sqlite = nodeSqlite(join(this.folder, 'hachure.db'));
        this.app = createServices({
            api: life.guard(this.api),
            billing: life.guard(this.billing),
            clock: this.clock,
            compass: { watch: async () => null },
            gps: this.gps,
            notifications: this.notifications,
            copyText: async (text) => (this.handedOver = [text]),
            composeSms: async (text) => Boolean((this.handedOver = [text])),
            shareText: async (text) => (this.handedOver = [text]),
            shareFile: async (fileName, fill) => {
                const pieces: Uint8Array[] = [];
                await fill((bytes) => pieces.push(bytes.slice()));
                this.shared = { fileName, bytes: Buffer.concat(pieces) };
            },
            watchLinks: () => () => undefined,
            watchOpenedFiles: this.openedFiles.watch,
            files: life.guard(Object.assign(Object.create(this.files) as Files, { download })),
            network: { current: async () => this.connection, watch: this.connections.watch },
            preferences: life.guard(this.preferences),
            secrets: life.guard(this.secrets),
            sqlite: life.guard(this.sqlite),
            sha256,
            reserveBytes: 0,
            mapboxToken: null,
            newId: randomUUID,
            openBundled: tinyBasicMap,
            pickFile: () => this.openPicked(),
            keepAwake: (on) => (this.awake = on),
            watchForeground: (listener) => {
                listener(inForeground);
                return this.foreground.watch(listener);
            },
            ...this.overrides,
        });
        this.gps.send = this.app.onBackgroundFixes;
        return this;
    }

    async start(): Promise<this> {
        await this.build().app.startup.start();
        await this.app.startup.settled();
        return this;
    }

    async kill(): Promise<void> {
        await this.life.kill();
        this.clock.dropTimers();
        this.connections.listeners.clear();
        this.foreground.listeners.clear();
        this.gps.foreground.listeners.clear();
        this.sqlite?.database.close();
    }

    async restart(): Promise<void> {
        await this.kill();
        await this.start();
    }

    /** As the system does before it hands a dead app fixes. */
    async relaunchInBackground(): Promise<void> {
        await this.kill();
        this.build(false);
    }

    async signUp(email = `${randomUUID()}@example.com`) {
        const credentials = { email, password: randomUUID() };
        await this.app.session.begin(await this.api.signUp(credentials));
        return credentials;
    }

    query(sql: string, ...values: unknown[]): unknown[] {
        return this.sqlite!.database.prepare(sql).all(values);
    }

    connect(connection: Connection): void {
        this.connections.emit((this.connection = connection));
    }

    setForeground(inForeground: boolean): void {
        this.foreground.emit(inForeground);
    }

    async until(isSo: () => unknown): Promise<void> {
        const deadlineMs = Date.now() + PATIENCE_MS;
        while (!(await isSo())) {
            if (Date.now() > deadlineMs) throw new Error(`Gave up waiting for ${String(isSo)}`);
            this.clock.runTimers(SHORT_TIMER_MS);
            await new Promise((resume) => setTimeout(resume, 2));
        }
    }

    private async openPicked() {
        if (!this.picked) return null;
        const file = await openFile(this.picked);
        this.openFileCount++;
        this.life.signal.addEventListener('abort', () => void file.close());
        return {
            ...file,
            name: basename(this.picked),
            close: () => file.close().then(() => void this.openFileCount--),
        };
    }
}
