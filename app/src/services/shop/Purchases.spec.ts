import { FakeBilling } from '../../../../test/fakes/FakeBilling';
import { memoryKeyValues } from '../../../../test/fakes/memory';
import { reaches, realWorld } from '../../../../test/support/world';

const world = realWorld();
let phone, id, store, credentials;

const purchase = () => phone.state.shop.purchases[id];
const owned = () => id in phone.state.shop.owned;
const openIntents = () => phone.query('SELECT 1 FROM purchase_intents').length;

async function phoneWithStore() {
    const next = await world.phone();
    next.billing = new FakeBilling(store);
    return next.start();
}

beforeEach(async () => {
    ({ id } = await world.publish());
    store = {
        ledger: memoryKeyValues(),
        sign: jest.fn(async (productId) => world.backend.store.sell(productId)),
        decide: jest.fn(async () => 'paid'),
        isReachable: () => true,
    };
    phone = await phoneWithStore();
    credentials = await phone.signUp();
});

test('a double tap pays once, and the map is owned and installs', async () => {
    await Promise.all([phone.app.purchases.buy(id), phone.app.purchases.buy(id)]);
    await reaches(phone, id, 'installed');
    expect([store.decide.mock.calls.length, owned(), purchase(), openIntents()]).toEqual([
        1,
        true,
        undefined,
        0,
    ]);
});

test.each(['cancelled', 'declined', 'unavailable'])(
    '%s is said, and leaves nothing open',
    async (step) => {
        store.decide.mockResolvedValue(step);
        await phone.app.purchases.buy(id);
        expect([purchase(), owned(), openIntents()]).toEqual([{ step }, false, 0]);
    },
);

test('a payment awaiting approval survives a restart, and lands on return to the app', async () => {
    store.decide.mockResolvedValue('awaiting_approval');
    await phone.app.purchases.buy(id);
    await phone.restart();
    await phone.until(purchase);
    expect(purchase()).toEqual({ step: 'awaiting_approval' });
    await phone.billing.approveAll();
    phone.setForeground(false);
    phone.setForeground(true);
    await reaches(phone, id, 'installed');
});

test('a map that the store says is already owned is granted with no second charge', async () => {
    await phone.billing.charge(id);
    await phone.app.purchases.buy(id);
    expect([owned(), store.sign.mock.calls.length]).toEqual([true, 1]);
});

test('killed at any step after paying, the app comes back owning the map, unasked', async () => {
    let paidRuns = 0;
    for (let calls = 1; calls <= 13; calls++) {
        ({ id } = await world.publish({ max_zoom: 10 }));
        phone.life.callsLeft = calls;
        void phone.app.purchases.buy(id);
        await phone.until(() => phone.life.signal.aborted);
        await phone.restart();
        if (!(await phone.billing.restore()).some((receipt) => receipt.product_id === id)) continue;
        await phone.until(owned);
        await phone.until(
            () => !['queued', 'downloading'].includes(phone.state.installs.maps[id]?.state),
        );
        paidRuns++;
    }
    expect(paidRuns).toBeGreaterThan(3);
});

test.each(['drop', 503, 'portal'])(
    'a receipt is kept through a "%s" answer, even if the store goes too',
    async (fault) => {
        phone.proxy.faultFor = ({ method }) => (method === 'POST' ? fault : undefined);
        await phone.app.purchases.buy(id);
        expect(purchase()).toEqual({ step: 'paid_unconfirmed' });
        store.isReachable = () => false;
        phone.proxy.faultFor = () => undefined;
        await reaches(phone, id, 'installed');
    },
);

test('a forged receipt, and one held by another account, are refused with a reason and dropped', async () => {
    await phone.app.purchases.buy(id);
    await phone.app.session.end();
    await phone.signUp();
    await phone.app.purchases.buy(id);
    expect(purchase()).toEqual({ step: 'refused', reason: expect.stringMatching(/another/) });

    ({ id } = await world.publish());
    store.sign.mockResolvedValue({ store: 'apple', product_id: id, proof: 'e30.e30.e30' });
    await phone.app.purchases.buy(id);
    expect([purchase().step, owned(), openIntents()]).toEqual(['refused', false, 0]);
});

test('a new phone gets its maps from the account, and Restore adds those only the store knows', async () => {
    await phone.app.purchases.buy(id);
    const other = await world.publish();
    await phone.billing.charge(other.id);
    phone = await phoneWithStore();
    await phone.app.session.begin(await phone.api.signIn(credentials));
    await phone.until(owned);
    expect(await phone.app.purchases.restore()).toEqual({ addedCount: 1, problems: [] });
    expect(store.decide).toHaveBeenCalledTimes(1);
});

test('the catalogue opens offline from its saved copy', async () => {
    await phone.until(() => phone.state.shop.catalogueStatus === 'fresh');
    phone.proxy.faultFor = () => 'portal';
    await phone.restart();
    await phone.until(() => phone.state.shop.catalogueStatus === 'stale');
    expect(phone.state.shop.catalogue.map((product) => product.id)).toContain(id);
});

test('nothing is charged for a map bought elsewhere, with the server away, or on a closed account', async () => {
    await world.backend.grant(credentials.email, id);
    await phone.app.purchases.buy(id);
    await reaches(phone, id, 'installed');

    ({ id } = await world.publish());
    phone.proxy.faultFor = () => 'drop';
    await expect(phone.app.purchases.buy(id)).rejects.toMatchObject({ code: 'unreachable' });
    phone.proxy.faultFor = () => undefined;
    await phone.api.requestDeletion((await phone.api.signIn(credentials)).token);
    await expect(phone.app.purchases.buy(id)).rejects.toMatchObject({ code: 'signed_out' });
    expect(store.decide).not.toHaveBeenCalled();
});
