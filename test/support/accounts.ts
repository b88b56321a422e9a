import type { Credentials } from '@hachure/core';
import type { TestPhone } from './TestPhone';

/** The name and sync state of each record that the phone shows, in order. */
export async function recordsOn({ app: { library } }: TestPhone): Promise<string[]> {
    const kinds = ['route', 'track', 'waypoint'] as const;
    const lists = await Promise.all(kinds.map((kind) => library.newest(kind)));
    return lists
        .flat()
        .map(({ name, sync_state }) => `${name} ${sync_state}`)
        .sort();
}

export async function signInAndSync<Phone extends TestPhone>(
    phone: Phone,
    credentials: Credentials,
) {
    await phone.app.account.signIn(await phone.api.signIn(credentials));
    await phone.app.routeSync.run('asked');
    return phone;
}
