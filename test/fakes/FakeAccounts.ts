import {
    type Credentials,
    emailRule,
    newPasswordRule,
    type PasswordReset,
    PUSH_MAX_WRITES,
    type SyncParams,
    type User,
    type Write,
} from '@hachure/core';
import { randomInt, randomUUID } from 'node:crypto';
import { type AccountApi, type Api, ApiError, type SyncApi } from '../../app/src/ports/Api';
import { FakeCloud } from './FakeCloud';

/** `lost_reply` is a timeout after the server has done the work. */
export type ApiFault = 'timeout' | 'lost_reply' | 401 | 507 | undefined;

export interface Account {
    user: User;
    password: string;
    resetCode: string | null;
    cloud: FakeCloud;
    owned: Map<string, string>;
}

export function refuse(code: ApiError['code'], fields?: ApiError['fields']): never {
    throw new ApiError(code, `Refused: ${code}`, fields);
}

function unlessClosed(account?: Account): Account {
    return account && !account.user.deletion_requested_at ? account : refuse('deletion_requested');
}

function unlessRestored({ cloud }: Account, { newest_version }: SyncParams): FakeCloud {
    const restored_to = newest_version && cloud.restorePointBefore(newest_version);
    return restored_to ? refuse('server_restored', { restored_to }) : cloud;
}

/** The accounts, sessions and sync of the in-memory server. */
export class FakeAccounts implements AccountApi, SyncApi {
    faultFor: (call: keyof Api) => ApiFault = () => undefined;
    pageSize = 500;
    private readonly accounts = new Map<string, Account>();
    private readonly sessions = new Map<string, Account>();

    mailedCode = (email: string) => this.accounts.get(email)?.resetCode;

    /** Gives the function that restores the account's records, and so ends any session opened since. */
    backUp(email: string): () => void {
        const restoreRecords = this.accounts.get(email)!.cloud.backUp();
        const tokens = new Set(this.sessions.keys());
        return () => {
            restoreRecords();
            for (const token of this.sessions.keys())
                if (!tokens.has(token)) this.sessions.delete(token);
        };
    }

    /** What the server does 28 days after a deletion request. */
    purge(email: string): void {
        this.endSessions(this.accounts.get(email)!);
        this.accounts.delete(email);
    }

    signUp = ({ email, password }: Credentials) =>
        this.answer('signUp', () => {
            if (this.find(email)) refuse('email_taken');
            if (!newPasswordRule.safeParse(password).success) refuse('invalid');
            const user = {
                id: randomUUID(),
                email: emailRule.parse(email),
                created_at: new Date().toISOString(),
                deletion_requested_at: null,
            };
            this.accounts.set(user.email, {
                user,
                password,
                resetCode: null,
                cloud: new FakeCloud(),
                owned: new Map(),
            });
            return this.openSession(this.find(email)!);
        });

    signIn = ({ email, password }: Credentials) =>
        this.answer('signIn', () => {
            const account = this.find(email);
            return account?.password === password
                ? this.openSession(account)
                : refuse('wrong_credentials');
        });

    signOut = (token: string) =>
        this.answerFor(token, 'signOut', () => void this.sessions.delete(token));

    requestReset = (email: string) =>
        this.answer('requestReset', () => {
            const account = this.find(email);
            if (account) account.resetCode = String(randomInt(1e7, 1e8));
        });

    confirmReset = ({ email, code, password }: PasswordReset) =>
        this.answer('confirmReset', () => {
            const account = this.find(email);
            if (account?.resetCode !== code) refuse('bad_reset_code');
            this.endSessions(unlessClosed(account));
            return this.openSession(Object.assign(account, { password, resetCode: null }));
        });

    account = (token: string) => this.answerFor(token, 'account', ({ user }) => user);

    accountStatus = (userId: string) =>
        this.answer('accountStatus', () => {
            unlessClosed([...this.accounts.values()].find(({ user }) => user.id === userId));
        });

    requestDeletion = (token: string) =>
        this.answerFor(token, 'requestDeletion', ({ user }) => {
            user.deletion_requested_at = new Date().toISOString();
            return user;
        });

    push = (token: string, writes: Write[], params: SyncParams = {}) =>
        this.answerFor(token, 'push', (account) => {
            const cloud = unlessRestored(account, params);
            return writes.length > PUSH_MAX_WRITES
                ? refuse('too_large')
                : overWire(writes).map((write) => cloud.applyWrite(write, params.run_id));
        });

    pull = (token: string, since: string | null, params: SyncParams = {}) =>
        this.answerFor(token, 'pull', (account) =>
            unlessRestored(account, params).page(since, this.pageSize, params.run_id),
        );

    private find = (email: string) =>
        this.accounts.get(emailRule.safeParse(email).data ?? refuse('invalid'));

    private openSession(account: Account) {
        const token = randomUUID();
        this.sessions.set(token, unlessClosed(account));
        return { token, user: account.user };
    }

    private endSessions(account: Account): void {
        for (const [token, holder] of this.sessions)
            if (holder === account) this.sessions.delete(token);
    }

    protected answerFor<Result>(
        token: string,
        call: keyof Api,
        work: (account: Account) => Result,
    ): Promise<Result> {
        return this.answer(call, () =>
            work(unlessClosed(this.sessions.get(token) ?? refuse('signed_out'))),
        );
    }

    protected async answer<Result>(call: keyof Api, work: () => Result): Promise<Result> {
        const fault = this.faultFor(call);
        if (fault === 'timeout') throw new ApiError('unreachable');
        if (typeof fault === 'number') refuse(fault === 401 ? 'signed_out' : 'storage_full');
        const result = work();
        if (fault === 'lost_reply') throw new ApiError('unreachable');
        return overWire(result);
    }
}

function overWire<Value>(value: Value): Value {
    return value && JSON.parse(JSON.stringify(value));
}
