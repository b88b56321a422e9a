import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';
import { type LocalPlay, startLocalPlay } from '../../../test/vendors/googlePlay';
import { PurchaseService } from './purchase.service';

const SHEET = 'gb.25k.ny20';

let play: LocalPlay;
let backend: SpecBackend;
let buyer: SpecUser;
beforeAll(async () => (play = await startLocalPlay()));
afterAll(() => play.close());

function onServerWith(settings: () => object) {
    beforeAll(async () => {
        backend = await startSpecBackend({ settings: { logLevels: ['error'], ...settings() } });
        await backend.publishNoise({ id: SHEET });
    });
    beforeEach(async () => (buyer = await backend.signUp()));
    afterAll(() => backend.close());
}

const redeem = (receipt, user = buyer) => user.calls.post('/maps/purchases').send(receipt);
const owned = async () => (await buyer.calls.get('/maps/entitlements')).body.entitlements;

describe('a Google Play token', () => {
    onServerWith(() => ({ googlePlay: play.settings }));

    it('grants the map and is acknowledged', async () => {
        const receipt = play.sell(SHEET);
        const { body } = await redeem(receipt).expect(200);
        await redeem(receipt).expect(200, body);
        expect(await owned()).toEqual([body]);
        expect(play.purchaseOf(receipt).acknowledgementState).toBe(1);
    });

    it.each([
        [{ packageName: 'com.example.other' }, /another app/],
        [{ productId: 'gb.25k.ny10' }, /another product/],
        [{ purchaseType: 0 }, /test purchase/],
        [{ purchaseState: 1 }, /refunded/],
    ])('is refused with %j', async (fields, reason) => {
        const receipt = play.sell(SHEET, fields);
        expect((await redeem(receipt).expect(422)).body.message).toMatch(reason);
        expect(await owned()).toEqual([]);
        expect(play.purchaseOf(receipt).acknowledgementState).toBe(0);
    });

    it('is refused when it is invented, or a real one in disguise', async () => {
        const receipt = play.sell(SHEET);
        for (const proof of ['invented', '..', `${receipt.proof}?again`, `x/../${receipt.proof}`]) {
            await redeem({ ...receipt, proof }).expect(422);
        }
    });

    it('waits for a payment that is pending', async () => {
        const receipt = play.sell(SHEET, { purchaseState: 2 });
        expect((await redeem(receipt).expect(409)).body.code).toBe('purchase_pending');
        expect(await owned()).toEqual([]);
        play.purchaseOf(receipt).purchaseState = 0;
        await redeem(receipt).expect(200);
    });

    it('stays with the account that holds it', async () => {
        const receipt = play.sell(SHEET, { obfuscatedExternalAccountId: 'not an id of ours' });
        await redeem(receipt).expect(200);
        expect((await redeem(receipt, await backend.signUp())).body.code).toBe('receipt_held');
    });

    it.each([
        ['GET', 503, 'backendError'],
        ['GET', 401, 'authError'],
        ['GET', 403, 'permissionDenied'],
        ['GET', 404, 'applicationNotFound'],
        ['POST', 400, 'invalid'],
    ] as const)('can be sent again after a %s fails with %i %s', async (...fault) => {
        const receipt = play.sell(SHEET);
        play.failNext(...fault);
        expect((await redeem(receipt).expect(503)).body.code).toBe('store_unavailable');
        expect(await owned()).toEqual([]);
        await redeem(receipt).expect(200);
    });

    it('loses its map for good once Google lists it as refunded', async () => {
        const receipt = play.sell(SHEET);
        await redeem(receipt).expect(200);
        play.refund(play.sell(SHEET));
        play.refund(receipt);
        await backend.runningApp().get(PurchaseService).collectPlayRefunds();
        await redeem(receipt).expect(422);
        expect(await owned()).toEqual([]);
    });
});

describe('a server that takes test purchases', () => {
    onServerWith(() => ({ googlePlay: play.settings, acceptTestPurchases: true }));

    it("takes them from both stores, though never Xcode's", async () => {
        await redeem(play.sell(SHEET, { purchaseType: 0 })).expect(200);
        await redeem(backend.store.sell(SHEET, { environment: 'Sandbox' })).expect(200);
        await redeem(backend.store.sell(SHEET, { environment: 'Xcode' })).expect(422);
    });
});

describe('a server with no store configured', () => {
    onServerWith(() => ({ appStore: undefined }));

    it('accepts nothing', async () => {
        await redeem(play.sell(SHEET)).expect(503);
        await redeem(backend.store.sell(SHEET)).expect(503);
        expect(await owned()).toEqual([]);
    });
});
