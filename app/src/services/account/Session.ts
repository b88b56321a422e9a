import type { SessionGrant, User } from '@hachure/core';
import { ApiError, isRefusal } from '../../ports/Api';
import { sessionChanged, signInWanted } from '../../reducer/account.reducer';
import { noticed } from '../../reducer/notice.reducer';
import { Document } from '../../storage/Document';
import type { Context } from '../Context';

const secretKey = ({ id }: User) => `token.${id}`;

/** The token is null once the server has refused it. */
type Kept = { user: User; token: string | null } | null;

/** Whether the user is waiting on a call, or the app made it of its own accord. */
export type Prompted = 'asked' | 'unasked';

/** Who is signed in, and the only holder of their token. */
export class Session {
    private kept: Kept = null;
    private loading?: Promise<void>;
    private readonly savedUser: Document<User>;

    constructor(private readonly context: Context) {
        this.savedUser = new Document(context.database, 'user');
    }

    get userId(): string | null {
        return this.kept?.user.id ?? null;
    }

    /** Safe to call again: a background launch and the screen may both need it first. */
    load(): Promise<void> {
        return (this.loading ??= this.read().catch((error) => {
            this.loading = undefined;
            throw error;
        }));
    }

    private async read(): Promise<void> {
        const user = await this.savedUser.read();
        // The keychain can be locked or broken. The user's maps and walks must open regardless.
        const token =
            user && (await this.context.device.secrets.getItem(secretKey(user)).catch(() => null));
        this.show(user && { user, token });
    }

    async begin(grant: SessionGrant): Promise<void> {
        await this.context.device.secrets.setItem(secretKey(grant.user), grant.token);
        await this.savedUser.write(grant.user);
        this.show(grant);
    }

    async end(): Promise<void> {
        const { api, secrets } = this.context.device;
        if (!this.kept) return;
        const { user, token } = this.kept;
        await secrets.removeItem(secretKey(user));
        await this.savedUser.write(null);
        this.show(null);
        // Signing out must work offline; the token is then simply never used again.
        if (token) api.signOut(token).catch(() => undefined);
    }

    async call<Result>(
        prompted: Prompted,
        request: (token: string) => Promise<Result>,
    ): Promise<Result> {
        const kept = this.kept;
        try {
            if (!kept?.token) throw new ApiError('signed_out', 'Sign in to carry on.');
            return await request(kept.token);
        } catch (error) {
            // A late refusal of an old token says nothing about the session that followed it.
            if (isRefusal(error, 'signed_out') && kept === this.kept) await this.expire(prompted);
            throw error;
        }
    }

    private async expire(prompted: Prompted): Promise<void> {
        const { store, device } = this.context;
        if (prompted === 'asked') store.dispatch(signInWanted(true));
        if (!this.kept?.token) return;
        this.show({ user: this.kept.user, token: null });
        if (prompted === 'unasked')
            store.dispatch(noticed('Please sign in again. Your maps and walks are still here.'));
        await device.secrets.removeItem(secretKey(this.kept.user));
    }

    private show(kept: Kept): void {
        this.kept = kept;
        this.context.store.dispatch(
            sessionChanged({ user: kept?.user ?? null, expired: kept?.token === null }),
        );
    }
}
