import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { AccountSlots, SLOTS_AN_ACCOUNT } from './accountSlots';

it("an account's extra requests wait for one of its own to end, even one already dropped", async () => {
    const slots = new AccountSlots();
    const begun = [];
    function request(userId, name) {
        const response = new PassThrough();
        void slots.run(userId, response, async () => name && begun.push(name));
        return response;
    }
    const [first] = Array.from({ length: SLOTS_AN_ACCOUNT }, () => request('busy'));
    request('busy').destroy();
    request('busy', 'extra');
    request('other', 'other');
    await setImmediate();
    expect(begun).toEqual(['other']);

    first.destroy();
    await setImmediate();
    expect(begun).toEqual(['other', 'extra']);
});
