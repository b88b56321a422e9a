import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';
import { runOperator } from '../../../test/support/runOperator';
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
        await redeem(receipt).expect(200);
        expect(play.purchaseOf(receipt).acknowledgementState).toBe(1);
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

describe('a notification from Play', () => {
    onServerWith(() => ({ googlePlay: play.settings }));

    async function notify(event: object, claims?: object): Promise<number> {
        const { token, body } = await play.notification(event, claims);
        const push = backend.guest
            .post('/stores/google/notifications')
            .auth(token, { type: 'bearer' });
        return (await push.send(body)).status;
    }
    function clear(receipt) {
        play.purchaseOf(receipt).purchaseState = 0;
        const purchased = {
            notificationType: 1,
            purchaseToken: receipt.proof,
            sku: receipt.product_id,
        };
        return { oneTimeProductNotification: purchased };
    }
    const pendingFor = (accountId?: string) =>
        play.sell(SHEET, { purchaseState: 2, obfuscatedExternalAccountId: accountId });
    const voided = ({ proof }) => ({ voidedPurchaseNotification: { purchaseToken: proof } });

    it('grants and acknowledges a payment that clears while the app is shut', async () => {
        const receipt = pendingFor(buyer.id);
        play.failNext('POST', 503, 'backendError');
        expect([await notify(clear(receipt)), await notify(clear(receipt))]).toEqual([503, 204]);
        expect(await owned()).toMatchObject([{ product_id: SHEET }]);
        expect(play.purchaseOf(receipt).acknowledgementState).toBe(1);
    });

    it('gives one that names no account to whoever sent it while pending, or else to nobody', async () => {
        const [sent, unsent] = [pendingFor(), pendingFor()];
        await redeem(sent).expect(409);
        expect([await notify(clear(sent)), await notify(clear(unsent))]).toEqual([204, 204]);
        expect(await owned()).toHaveLength(1);
        expect(
            [sent, unsent].map((receipt) => play.purchaseOf(receipt).acknowledgementState),
        ).toEqual([1, 0]);
    });

    it('is taken, and changes nothing, when it is a test or about something unknown', async () => {
        expect(await notify({ testNotification: { version: '1.0' } })).toBe(204);
        expect(await notify(clear(play.sell('gb.unknown')))).toBe(204);
        expect(await notify({ ...clear(pendingFor(buyer.id)), packageName: 'com.example' })).toBe(
            204,
        );
        expect(await owned()).toEqual([]);
    });

    it('takes a refunded map away, but only if Google sent it for us', async () => {
        const receipt = play.sell(SHEET);
        await redeem(receipt).expect(200);
        for (const claims of [
            { email: 'other@example.com' },
            { aud: 'other' },
            { iss: 'other' },
            { exp: 1 },
        ])
            expect(await notify(voided(receipt), claims)).toBe(401);
        const { body } = await play.notification(voided(receipt));
        await backend.guest.post('/stores/google/notifications').send(body).expect(401);
        expect(await owned()).toHaveLength(1);
        expect(await notify(voided(receipt))).toBe(204);
        expect(await owned()).toEqual([]);
    });
});

describe('a test purchase', () => {
    onServerWith(() => ({ googlePlay: play.settings }));
    const operator = (...words: string[]) => runOperator(backend, ...words);

    it.each([
        ['Play', () => play.sell(SHEET, { purchaseType: 0 })],
        ["Apple's sandbox", () => backend.appStore.sell(SHEET, { environment: 'Sandbox' })],
    ])('from %s is marked, and counts only while the account is listed', async (_, sell) => {
        const receipt = sell();
        await operator('tester', 'add', buyer.email);
        expect((await redeem(receipt).expect(200)).body.test).toBe(true);
        expect(await operator('list', buyer.email)).toContain('(test purchase)');
        expect(await operator('tester', 'list')).toBe(buyer.email);
        await redeem(sell(), await backend.signUp()).expect(422);

        await operator('tester', 'remove', buyer.email);
        await redeem(receipt).expect(422);
        expect(await owned()).toEqual([]);
        expect((await redeem(play.sell(SHEET)).expect(200)).body.test).toBe(false);
    });

    it('that the first release took for real ends when its receipt is next seen', async () => {
        const receipt = play.sell(SHEET);
        await redeem(receipt).expect(200);
        play.purchaseOf(receipt).purchaseType = 0;
        await redeem(receipt).expect(422);
        expect(await owned()).toEqual([]);
    });
});

describe('a server with no store configured', () => {
    onServerWith(() => ({ appStore: undefined }));

    it('accepts nothing', async () => {
        await redeem(play.sell(SHEET)).expect(503);
        await redeem(backend.appStore.sell(SHEET)).expect(503);
        expect(await owned()).toEqual([]);
    });
});
