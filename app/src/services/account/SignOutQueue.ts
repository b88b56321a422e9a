import { ApiError, isApiError, ProxyError } from '../../ports/Api';
import type { Device } from '../../ports/Device';
import { createMutex } from '../../concurrency/mutex';

const SECRET_KEY = 'signed_out_tokens';

/** Keeps the token of a sign-out until the server has ended its session, which may be days later. */
export class SignOutQueue {
    private readonly mutex = createMutex();

    constructor(private readonly device: Pick<Device, 'api' | 'secrets'>) {}

    add(token: string): Promise<void> {
        return this.update((tokens) => [...tokens, token]);
    }

    async flush(): Promise<void> {
        for (const token of await this.read()) {
            if (await this.endSession(token))
                await this.update((tokens) => tokens.filter((other) => other !== token));
        }
    }

    private async endSession(token: string): Promise<boolean> {
        try {
            await this.device.api.signOut(token);
            return true;
        } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            if (error instanceof ProxyError) return false;
            return isApiError(error, 'signed_out', 'deletion_requested');
        }
    }

    private async read(): Promise<string[]> {
        return (await this.device.secrets.getItem(SECRET_KEY))?.split(' ') ?? [];
    }

    private update(change: (tokens: string[]) => string[]): Promise<void> {
        const { secrets } = this.device;
        return this.mutex(async () => {
            const text = change(await this.read()).join(' ');
            await (text ? secrets.setItem(SECRET_KEY, text) : secrets.removeItem(SECRET_KEY));
        });
    }
}
