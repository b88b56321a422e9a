import { decodeJwt } from 'jose';
import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';
import { createRoot, LocalAppStore } from '../../../test/vendors/appStore';

const SHEET = 'gb.25k.ny20';

let backend: SpecBackend;
let issueChain: Awaited<ReturnType<typeof createRoot>>;
let appStore: LocalAppStore;
let buyer: SpecUser;
beforeAll(async () => {
    issueChain = await createRoot();
    appStore = new LocalAppStore(await issueChain());
    backend = await startSpecBackend({ settings: { appStore: appStore.settings } });
    await backend.publishNoise({ id: SHEET });
});
beforeEach(async () => (buyer = await backend.signUp()));
afterAll(() => backend.close());

const redeem = (receipt, user = buyer) => user.calls.post('/maps/purchases').send(receipt);
const owned = async (user = buyer) =>
    (await user.calls.get('/maps/entitlements')).body.entitlements;
const restated = (receipt, claims) =>
    appStore.sell(SHEET, { ...decodeJwt(receipt.proof), ...claims });
const refunded = (receipt) => restated(receipt, { revocationDate: Date.now() });
const notify = (type, receipt, from = appStore) =>
    backend.guest.post('/stores/apple/notifications').send(from.notify(type, receipt));

async function expectRefused(receipt, reason: RegExp) {
    const { body } = await redeem(receipt).expect(422);
    expect(body).toEqual({ code: 'receipt_refused', message: expect.stringMatching(reason) });
    expect(await owned()).toEqual([]);
}

describe('an App Store receipt', () => {
    it('grants the map once, however often it is sent', async () => {
        const receipt = appStore.sell(SHEET);
        const answers = await Promise.all([1, 2, 3].map(() => redeem(receipt).expect(200)));
        expect(answers[0].body).toMatchObject({ product_id: SHEET, product: { id: SHEET } });
        for (const { body } of answers) expect(await owned()).toEqual([body]);
    });

    it.each([
        [{ bundleId: 'com.example.other' }, /another app/],
        [{ productId: 'gb.25k.ny10' }, /another product/],
        [{ type: 'Consumable' }, /another product/],
        [{ environment: 'Sandbox' }, /test purchase/],
        [{ environment: 'Xcode' }, /test purchase/],
        [{ revocationDate: Date.now() }, /refunded/],
        [{ originalTransactionId: undefined }, /did not issue/],
        [{ signedDate: undefined }, /did not issue/],
    ])('is refused with %o', (claims, reason) =>
        expectRefused(appStore.sell(SHEET, claims), reason),
    );

    it.each([
        { signerOid: '1.2.3.4' },
        { authorityOid: '1.2.3.4' },
        { authorityIsCa: false },
        { signerExpires: new Date('2021-01-01') },
    ])('is refused from a chain with %j', async (recipe) => {
        await expectRefused(
            new LocalAppStore(await issueChain(recipe)).sell(SHEET),
            /did not issue/,
        );
    });

    it.each([0, 1, 2, 3])(
        'is refused from a stranger who borrows %i real certificates',
        async (count) => {
            const [real, own] = [await issueChain(), await (await createRoot())()];
            const x5c = [...own.x5c.slice(0, 3 - count), ...real.x5c.slice(3 - count)];
            await expectRefused(new LocalAppStore({ ...own, x5c }).sell(SHEET), /did not issue/);
        },
    );

    it('is refused when it is altered, or no receipt at all', async () => {
        const receipt = appStore.sell(SHEET);
        const [header, , signature] = appStore.sell('gb.25k.cheap').proof.split('.');
        const altered = [header, receipt.proof.split('.')[1], signature].join('.');
        await expectRefused({ ...receipt, proof: altered }, /did not issue/);
        await expectRefused({ ...receipt, proof: 'paid, honestly' }, /did not issue/);
    });

    it("outlives its signer's certificate", async () => {
        const retired = new LocalAppStore(
            await issueChain({ signerExpires: new Date('2021-01-01') }),
        );
        await redeem(retired.sell(SHEET, { signedDate: Date.parse('2020-06-01') })).expect(200);
    });

    it('goes to one account only, even when two send it at once', async () => {
        const [receipt, other] = [appStore.sell(SHEET), await backend.signUp()];
        const answers = await Promise.all([redeem(receipt), redeem(receipt, other)]);
        expect(answers.map(({ body }) => body.code).sort()).toEqual(['receipt_held', undefined]);
        expect([...(await owned()), ...(await owned(other))]).toHaveLength(1);
    });

    it('goes to the account that it names, whoever sends it', async () => {
        const receipt = appStore.sell(SHEET, { appAccountToken: buyer.id.toUpperCase() });
        await redeem(receipt, await backend.signUp()).expect(409);
        expect(await owned()).toHaveLength(1);
        await redeem(receipt).expect(200);
    });
});

describe('an App Store refund', () => {
    it('takes the map away, and the old receipt cannot bring it back', async () => {
        const receipt = appStore.sell(SHEET);
        await redeem(receipt).expect(200);
        await notify('REFUND', refunded(receipt)).expect(204);
        await expectRefused(receipt, /refunded/);
    });

    it('is remembered when it comes before the receipt', async () => {
        const [notified, restored] = [appStore.sell(SHEET), appStore.sell(SHEET)];
        await notify('REVOKE', refunded(notified)).expect(204);
        await redeem(refunded(restored)).expect(422);
        await expectRefused(notified, /refunded/);
        await expectRefused(restored, /refunded/);
    });

    it('does not touch a later purchase under the same id', async () => {
        const receipt = appStore.sell(SHEET);
        const refund = refunded(receipt);
        await notify('REFUND', refund);
        await redeem(restated(receipt, { purchaseDate: Date.now() + 1 })).expect(200);
        await notify('REFUND', refund);
        expect(await owned()).toHaveLength(1);
    });

    it.each([
        ['bought twice', () => redeem(appStore.sell(SHEET))],
        ['also a gift', () => backend.grant(buyer.email, SHEET)],
    ])('leaves a map that was %s', async (_, ownAgain) => {
        const receipt = appStore.sell(SHEET);
        await redeem(receipt);
        await ownAgain();
        await notify('REFUND', refunded(receipt)).expect(204);
        expect(await owned()).toHaveLength(1);
    });

    it('can be reversed', async () => {
        const receipt = appStore.sell(SHEET);
        await redeem(receipt);
        await notify('REFUND', refunded(receipt));
        await notify('REFUND_REVERSED', receipt).expect(204);
        expect(await owned()).toHaveLength(1);
    });

    it('is not believed from a stranger', async () => {
        const receipt = appStore.sell(SHEET);
        await redeem(receipt);
        await notify('REFUND', refunded(receipt), backend.appStore).expect(422);
        expect(await owned()).toHaveLength(1);
    });
});
