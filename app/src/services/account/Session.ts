import type { SessionGrant, User } from '@hachure/core';
import { z } from 'zod';
import { ApiError, isApiError, ProxyError } from '../../ports/Api';
import { sessionChanged, signInWanted } from '../../reducer/account.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { Document } from '../../storage/Document';
import { queries } from '../../store/queries';
import type { Context } from '../Context';
import { SignOutQueue } from './SignOutQueue';

const userSchema = z.object({
    id: z.string(),
    email: z.string(),
    created_at: z.string(),
    deletion_requested_at: z.string().nullable(),
});

const secretKey = ({ id }: User) => `token.${id}`;

/** The token is null once the server has refused it. */
type Current = { user: User; token: string | null } | null;

/** Whether the user is waiting on a call, or the app made it of its own accord. */
export type Prompted = 'asked' | 'unasked';

/** Who is signed in, and the only holder of their token. */
export class Session {
    /** Runs when the server refuses a call because the account is closed. */
    onClosed?: (userId: string) => Promise<void>;
    private current: Current = null;
    private loading?: Promise<void>;
    private readonly savedUser: Document<User>;
    private readonly signOuts: SignOutQueue;

    constructor(private readonly context: Context) {
        this.savedUser = new Document(context.database, 'user', userSchema);
        this.signOuts = new SignOutQueue(context.device);
    }

    get userId(): string | null {
        return this.current?.user.id ?? null;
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
        this.setCurrent(user && { user, token });
    }

    async begin(grant: SessionGrant): Promise<void> {
        await this.context.device.secrets.setItem(secretKey(grant.user), grant.token);
        await this.savedUser.write(grant.user);
        this.setCurrent(grant);
    }

    async end(): Promise<void> {
        if (!this.current) return;
        const { user, token } = this.current;
        if (token) await this.signOuts.add(token);
        await this.context.device.secrets.removeItem(secretKey(user));
        await this.savedUser.write(null);
        this.setCurrent(null);
        this.sendSignOuts();
    }

    /** Nothing waits for this, since signing out must work offline. */
    sendSignOuts(): void {
        this.signOuts.flush().catch((error) => this.context.log.error('Sending a sign-out', error));
    }

    async call<Result>(
        prompted: Prompted,
        request: (token: string) => Promise<Result>,
    ): Promise<Result> {
        const current = this.current;
        try {
            if (!current?.token) throw new ApiError('signed_out', 'Sign in to carry on.');
            return await request(current.token);
        } catch (error) {
            // A late refusal of an old token says nothing about the session that followed it.
            if (isApiError(error, 'signed_out') && current === this.current)
                await this.expire(prompted, error);
            if (isApiError(error, 'deletion_requested')) await this.onClosed?.(current!.user.id);
            throw error;
        }
    }

    private async expire(prompted: Prompted, refusal: ApiError): Promise<void> {
        const { store, device } = this.context;
        if (prompted === 'asked') store.dispatch(signInWanted(true));
        if (!this.current?.token) return;
        const { user, token } = this.current;
        this.setCurrent({ user, token: null });
        if (prompted === 'unasked')
            store.dispatch(
                noticeShown('Please sign in again. Your maps and walks are still here.'),
            );
        // The server itself still takes a token that only a proxy refused.
        if (refusal instanceof ProxyError) await this.signOuts.add(token);
        await device.secrets.removeItem(secretKey(user));
    }

    private setCurrent(current: Current): void {
        const { store } = this.context;
        const previousUserId = this.userId;
        this.current = current;
        // One account's records must not stay on another's screen, even while they are read again.
        if (this.userId !== previousUserId) store.dispatch(queries.util.resetApiState());
        store.dispatch(
            sessionChanged({ user: current?.user ?? null, expired: current?.token === null }),
        );
    }
}
