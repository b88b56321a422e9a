import type { Credentials } from '@hachure/core';
import fc from 'fast-check';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { recordsOn } from './accounts';
import type { TestPhone } from './TestPhone';
import { newRoute, newTrack, newWaypoint } from './walks';

const CLOCK_ERRORS_MS = [0, -3 * 365 * 86_400_000, 40 * 86_400_000];
const NEW_ITEMS = [newRoute, newWaypoint, (name) => newTrack(name, 2)];
const EVENT_WEIGHTS = {
    add: 4,
    edit: 12,
    delete: 4,
    choose: 4,
    sync: 12,
    loseReply: 4,
    kill: 5,
    editDuringSync: 4,
    backUpServer: 1,
    restoreServer: 3,
    emptyPhone: 1,
    deleteAccount: 1,
};

const event = fc.record({
    device: fc.nat(2),
    act: fc.constantFrom(
        ...Object.entries(EVENT_WEIGHTS).flatMap(([act, n]) => Array(n).fill(act)),
    ),
    pick: fc.nat(59),
});

export const histories = (numRuns: number, seed: number) =>
    fc.sample(fc.array(event, { minLength: 12, maxLength: 24 }), { numRuns, seed, unbiased: true });

export interface ServerControls {
    loseNextReply(phone: TestPhone): void;
    /** Gives the function that restores it. */
    backUp(email: string): Promise<() => unknown>;
    purge(email: string): unknown;
}

const sync = (phone: TestPhone) => phone.app.routeSync.run('unasked');
const held = (phone: TestPhone) =>
    phone.query(
        `SELECT id, brief ->> 'name' AS name, sync_state FROM records WHERE NOT deleted ORDER BY name`,
    );

/**
 * Three devices on one account. Every edit gives its record a new name, and the test notes which
 * name each replaced. In the end all must hold the names that no user edited, deleted or chose against.
 */
export class SyncHistory {
    readonly seen = { conflicts: 0, kills: 0 };
    private readonly expected = new Set<string>();
    /** A restore can bring a replaced name back, but only as a side of a conflict for the user to choose. */
    private readonly chosenAfterRestore = new Set<string>();
    private wasRestored = false;
    private serial = 0;
    private credentials: Credentials;
    private restore: () => unknown;

    constructor(
        private readonly phones: TestPhone[],
        private readonly server: ServerControls,
    ) {}

    async play(history) {
        const { phones } = this;
        phones.forEach((phone, index) => (phone.build().clock.offsetMs = CLOCK_ERRORS_MS[index]));
        await Promise.all(phones.map((phone) => phone.app.session.load()));
        this.credentials = await phones[0].signUp();
        await this.add(phones[0], history.length);
        for (const phone of phones) await this.signIn(phone).then(() => sync(phone));
        if (history.some(({ act }) => act === 'restoreServer')) await this.backUpServer();

        for (const { device, act, pick } of history) await this[act](phones[device], pick);

        await this.settle();
        const [first, ...others] = phones.map(held);
        const names = first
            .map(({ name }) => name)
            .filter((name) => this.expected.has(name) || !this.chosenAfterRestore.has(name));
        expect({ history, names, others, onServer: await this.recordsOnServer() }).toEqual({
            history,
            names: [...this.expected].sort(),
            others: [first, first],
            onServer: first.map(({ name, sync_state }) => `${name} ${sync_state}`).sort(),
        });
        for (const phone of phones) await phone.kill();
        return this.seen;
    }

    sync = sync;
    delete = (phone, pick) => this.edit(phone, pick, true);
    backUpServer = async () => (this.restore = await this.server.backUp(this.credentials.email));
    restoreServer = () => ((this.wasRestored = true), this.restore());

    add(phone, pick) {
        return phone.app.library.add([NEW_ITEMS[pick % 3](this.newName())]);
    }

    async edit(phone, pick, deleting = false) {
        const records = held(phone);
        if (records.length === 0) return;
        const { id, name } = records[pick % records.length];
        this.expected.delete(name);
        await (deleting
            ? phone.app.library.remove(id)
            : phone.app.library.rename(id, this.newName()));
    }

    async choose(phone, pick) {
        for (const mine of await phone.app.library.conflicts()) {
            const theirs = (await phone.app.library.conflictCopy(mine)).record;
            const [kept, dropped] = pick % 2 ? [mine, theirs] : [theirs, mine];
            if (!dropped.deleted) this.expected.delete(dropped.name);
            if (kept === mine && !mine.deleted) this.expected.add(mine.name);
            if (this.wasRestored && !kept.deleted) this.chosenAfterRestore.add(kept.name);
            await phone.app.routeSync.resolveConflict(mine.id, kept === mine ? 'mine' : 'theirs');
            this.seen.conflicts++;
        }
    }

    loseReply(phone) {
        if (!phone.state.account.expired) this.server.loseNextReply(phone);
        return sync(phone);
    }

    async kill(phone, pick) {
        phone.life.callsLeft = pick + 1;
        await Promise.race([once(phone.life.signal, 'abort'), sync(phone)]);
        this.seen.kills += Number(phone.life.signal.aborted);
        await phone.kill();
        await phone.build().app.session.load();
    }

    async editDuringSync(phone, pick) {
        const { push } = phone.api;
        phone.api.push = (...values) => {
            phone.api.push = push;
            return this.edit(phone, pick).then(() => push(...values));
        };
        await sync(phone);
        phone.api.push = push;
    }

    /** What only this phone had would go with its database, so all is synced first. */
    async emptyPhone(phone) {
        await this.settle();
        await phone.kill();
        writeFileSync(join(phone.folder, 'hachure.db'), '');
        await phone.build().app.session.load();
        await this.signIn(phone);
    }

    /** A stranger then uses the phone. After the purge the owner signs up again, and attaches all. */
    async deleteAccount(phone, pick) {
        const attachAll = (each) => each.app.guestData.decide('local', true).then(() => sync(each));
        await this.settle();
        if (pick % 2) this.server.loseNextReply(phone);
        await phone.app.account.requestDeletion();
        await sync(this.phones[pick % 3]);

        await phone.signUp().then(() => attachAll(phone));
        expect([await recordsOn(phone), phone.state.sync.counts.toSend]).toEqual([[], 0]);

        await this.server.purge(this.credentials.email);
        await phone.api.signUp(this.credentials);
        await this.backUpServer();
        for (const each of this.phones) await this.signIn(each).then(() => attachAll(each));
    }

    private newName(): string {
        this.expected.add(`v${++this.serial}`);
        return `v${this.serial}`;
    }

    private async signIn(phone: TestPhone) {
        await phone.app.account.signIn(await phone.api.signIn(this.credentials));
    }

    /** Syncs and chooses until a whole round moves nothing. */
    private async settle() {
        for (let round = 0, moved = true; moved; round++) {
            expect(round).toBeLessThan(12);
            moved = false;
            for (const phone of this.phones) {
                await sync(phone);
                if (phone.state.account.expired) await this.signIn(phone).then(() => sync(phone));
                moved ||=
                    phone.state.sync.counts.toSend + (await phone.app.account.unsyncedCount()) > 0;
                await this.choose(phone, this.serial + round);
            }
        }
    }

    private async recordsOnServer() {
        const { api } = this.phones[0];
        const { token } = await api.signIn(this.credentials);
        const changes = [];
        for (let page = { cursor: null, more: true }; page.more; changes.push(...page.changes))
            page = await api.pull(token, page.cursor);
        return changes
            .filter(({ record }) => !record.deleted)
            .map(({ record }) => `${record.name} synced`)
            .sort();
    }
}
