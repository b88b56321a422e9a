import { FakeApi } from '../fakes/FakeApi';
import { scratchFolders } from './scratch';
import { TestPhone } from './TestPhone';

/** Call at the top of a spec, for phones that talk to the in-memory API. */
export function fakePhones() {
    const api = new FakeApi();
    const phones: TestPhone[] = [];
    afterEach(async () => {
        api.faultFor = () => undefined;
        for (const phone of phones.splice(0)) await phone.kill();
    });
    const scratch = scratchFolders();
    return {
        api,
        scratch,
        newPhone: () => phones[phones.push(new TestPhone(scratch(), api)) - 1]!.start(),
    };
}
