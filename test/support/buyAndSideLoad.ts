import { withSheet } from '../../dev/server/editions';
import type { FakeApi } from '../fakes/FakeApi';
import type { TestPhone } from './TestPhone';

/** Puts a package on sale, and has a new account buy it and install it from the file. */
export async function buyAndSideLoad(phone: TestPhone, api: FakeApi, zipPath: string) {
    const manifest = await withSheet(zipPath, async (found) => found);
    api.publish(manifest);
    await phone.signUp();
    await phone.app.session.call('asked', (token) => api.redeem(token, api.sell(manifest.id)));
    phone.picked = zipPath;
    await phone.app.sideLoader.importPicked();
}
