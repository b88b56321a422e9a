import { FakeBilling } from '../../../../test/fakes/FakeBilling';
import { memoryKeyValues } from '../../../../test/fakes/memory';
import { reaches, realWorld, statusOn } from '../../../../test/support/world';
import { selectPurchaseOf } from './checkoutState';

const world = realWorld();
let phone, id, vendor, credentials;

const buy = (downloadIds?) => phone.app.purchases.buy({ id, name: 'Test Fells' }, downloadIds);
const purchase = () => phone.state.shop.purchases[id];
const owned = () => id in phone.state.shop.owned;
const openIntents = () => phone.query('SELECT 1 FROM purchase_intents').length;
const signIn = async () => phone.app.session.begin(await phone.api.signIn(credentials));
const failReceipts = (fault) =>
    (phone.proxy.faultFor = ({ url }) => (url === '/maps/purchases' ? fault : undefined));

async function phoneWithBilling() {
    const next = await world.phone();
    next.billing = new FakeBilling(vendor);
    return next.start();
}

beforeEach(async () => {
    ({ id } = await world.publish({ max_zoom: 11 }));
    vendor = {
        ledger: memoryKeyValues(),
        sign: jest.fn(async (productId, appAccountToken) =>
            world.backend.appStore.sell(productId, { appAccountToken }),
        ),
        decide: jest.fn(async () => 'paid'),
        isReachable: () => true,
    };
    phone = await phoneWithBilling();
    credentials = await phone.signUp();
});

describe('paying', () => {
    test('a double tap pays once, and the map is owned and installs', async () => {
        await Promise.all([buy(), buy()]);
        await reaches(phone, id, 'installed');
        expect(vendor.decide).toHaveBeenCalledTimes(1);
        expect([owned(), purchase(), openIntents()]).toEqual([true, undefined, 0]);
    });

    test.each(['cancelled', 'declined', 'unavailable'])(
        '%s is said, and leaves nothing open',
        async (step) => {
            vendor.decide.mockResolvedValue(step);
            await buy();
            expect([purchase(), owned(), openIntents()]).toEqual([{ step }, false, 0]);
        },
    );

    test('a payment awaiting approval outlasts a cancelled second try and a restart', async () => {
        vendor.decide.mockResolvedValueOnce('awaiting_approval').mockResolvedValue('cancelled');
        await buy();
        await buy();
        expect(purchase()).toEqual({ step: 'awaiting_approval' });
        await phone.restart();
        await phone.until(() => purchase()?.step === 'awaiting_approval');
        await phone.billing.approveAll();
        phone.setForeground(false);
        phone.setForeground(true);
        await reaches(phone, id, 'installed');
    });

    test('a request that was turned down stops waiting, but still brings the map if approved', async () => {
        vendor.decide.mockResolvedValue('awaiting_approval');
        await buy();
        await phone.app.purchases.stopAwaiting([id]);
        await phone.app.purchases.resume();
        expect(purchase()).toBeUndefined();
        await phone.billing.approveAll();
        await phone.app.purchases.resume();
        await reaches(phone, id, 'installed');
    });

    test('after a request that was turned down, a cancelled try is said to be cancelled', async () => {
        vendor.decide.mockResolvedValueOnce('awaiting_approval').mockResolvedValue('cancelled');
        await buy();
        await phone.app.purchases.stopAwaiting([id]);
        await buy();
        expect(purchase()).toEqual({ step: 'cancelled' });
    });

    test('after the vendor fails midway, a declined card is still said to be declined', async () => {
        vendor.decide.mockRejectedValueOnce(new Error('Lost')).mockResolvedValue('declined');
        await buy();
        await buy();
        expect([purchase(), openIntents()]).toEqual([{ step: 'declined' }, 1]);
    });

    test('after the vendor fails midway, a cancelled second try still allows for a charge', async () => {
        vendor.decide.mockRejectedValueOnce(new Error('Lost')).mockResolvedValue('cancelled');
        await buy();
        await buy();
        expect([purchase(), openIntents()]).toEqual([{ step: 'unanswered' }, 1]);
    });

    test('a map that the vendor says is already owned is granted with no second charge', async () => {
        await phone.billing.charge(id);
        await buy();
        expect([owned(), vendor.sign.mock.calls.length]).toEqual([true, 1]);
    });

    test('a cancelled try at one map does not hide the payment for another', async () => {
        vendor.decide.mockResolvedValueOnce('cancelled');
        await buy();
        const ids = [id, (id = (await world.publish({ max_zoom: 10 })).id)];
        failReceipts(503);
        await buy();
        expect(selectPurchaseOf(phone.state, ids)).toEqual({ step: 'paid_unconfirmed' });
    });

    test('with no room to download, the purchase is still confirmed', async () => {
        phone.files.space = async () => ({ freeBytes: 100e6, totalBytes: 64e9 });
        await buy();
        expect([owned(), statusOn(phone, id), openIntents()]).toEqual([true, 'not_installed', 0]);
        expect(JSON.stringify(phone.state.notice)).toContain('Test Fells is yours');
    });
});

describe('nothing is charged', () => {
    afterEach(() => expect(vendor.decide).not.toHaveBeenCalled());

    test('for a map bought elsewhere', async () => {
        await world.backend.grant(credentials.email, id);
        await buy();
        await reaches(phone, id, 'installed');
    });

    test('for a map withdrawn while its page was open', async () => {
        await phone.app.catalogue.refresh();
        await world.backend.operator.catalogue.setForSale(id, false);
        await expect(buy()).rejects.toMatchObject({ title: 'No longer on sale' });
        await phone.until(() => !phone.state.shop.catalogue.some((sheet) => sheet.id === id));
    });

    test('by a server that hangs, which is given 20 seconds', async () => {
        let isAsked = false;
        phone.proxy.faultFor = ({ url }) => ((isAsked ||= url.endsWith('offer')), 'hang');
        const buying = buy();
        await phone.until(() => isAsked);
        phone.clock.advance(20_000);
        await expect(buying).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('on an account that another device has closed', async () => {
        await phone.api.requestDeletion((await phone.api.signIn(credentials)).token);
        await buy().catch(({ code }) => expect(code).toMatch(/signed_out|deletion_requested/));
    });
});

describe('a payment', () => {
    test('brings its map unasked, wherever the app is killed', async () => {
        let paidRuns = 0;
        for (let calls = 1; calls <= 16; calls++) {
            ({ id } = await world.publish({ max_zoom: 10 }));
            phone.life.callsLeft = calls;
            void buy();
            await phone.until(() => phone.life.signal.aborted);
            await phone.restart();
            if (!(await phone.billing.restore()).some(({ product_id }) => product_id === id))
                continue;
            await reaches(phone, id, 'installed');
            await phone.until(async () => (await phone.billing.unfinished()).length === 0);
            paidRuns++;
        }
        expect(paidRuns).toBeGreaterThan(3);
    });

    test.each(['drop', 503, 'portal'])(
        'outlasts a "%s" answer, and is finished only once the server has it',
        async (fault) => {
            failReceipts(fault);
            await buy();
            expect([purchase(), await phone.billing.unfinished()]).toEqual([
                { step: 'paid_unconfirmed' },
                [id],
            ]);
            vendor.isReachable = () => false;
            failReceipts(undefined);
            await reaches(phone, id, 'installed');
            vendor.isReachable = () => true;
            await phone.app.purchases.resume();
            expect([await phone.billing.unfinished(), openIntents()]).toEqual([[], 0]);
        },
    );

    test.each(['today', 'by the first release'])(
        "made %s stays its buyer's when another account restores",
        async (when) => {
            if (when !== 'today') vendor.sign.mockResolvedValue(world.backend.appStore.sell(id));
            failReceipts(503);
            await buy();
            if (when !== 'today')
                phone.query(
                    "UPDATE purchase_intents SET json = json_remove(json, '$.names_account') RETURNING 1",
                );
            await phone.app.session.end();
            failReceipts(undefined);
            await phone.signUp();
            expect(await phone.app.purchases.restore()).toEqual({
                addedCount: 0,
                problems: [expect.stringContaining('another Hachure account')],
            });
            await phone.app.session.end();
            await signIn();
            await reaches(phone, id, 'installed');
        },
    );

    test("that the first release left awaiting approval stays its buyer's too", async () => {
        vendor.sign.mockResolvedValue(world.backend.appStore.sell(id));
        vendor.decide.mockResolvedValue('awaiting_approval');
        await buy();
        phone.query(
            "UPDATE purchase_intents SET json = json_remove(json, '$.names_account') RETURNING 1",
        );
        await phone.app.session.end();
        await phone.signUp();
        await phone.billing.approveAll();
        expect((await phone.app.purchases.restore()).addedCount).toBe(0);
        await phone.app.session.end();
        await signIn();
        await reaches(phone, id, 'installed');
    });

    test('is not sent again once the app has stopped its services', async () => {
        failReceipts(503);
        await buy();
        phone.app.startup.stop();
        const resume = jest.spyOn(phone.app.purchases, 'resume');
        phone.clock.advance(60_000);
        expect(resume).not.toHaveBeenCalled();
    });

    test('that is forged is refused with a reason, and dropped', async () => {
        vendor.sign.mockResolvedValue({ store: 'apple', product_id: id, proof: 'e30.e30.e30' });
        await buy();
        expect(purchase()).toEqual({
            step: 'refused',
            reason: expect.stringContaining('did not issue'),
        });
        expect([owned(), openIntents()]).toEqual([false, 0]);
    });
});

describe('a collection', () => {
    const small = { max_zoom: 10 };

    test('gives all its sheets, downloads those asked for, and side-loads the rest offline', async () => {
        const { collection, sheets } = await world.publishCollection([small, small]);
        ({ id } = collection);
        await buy([sheets[0].id]);
        await reaches(phone, sheets[0].id, 'installed');
        expect(statusOn(phone, sheets[1].id)).toBe('not_installed');

        phone.proxy.faultFor = () => 'portal';
        await phone.restart();
        expect(phone.state.shop.ownedCollections).toEqual({ [id]: collection });
        phone.picked = sheets[1].path;
        await phone.app.sideLoader.importPicked();
        expect(statusOn(phone, sheets[1].id)).toBe('installed');
    });

    test('that is pending shows on its sheets, and once it is paid none of them can be charged for', async () => {
        const { collection, sheets } = await world.publishCollection([small, small]);
        await phone.until(async () => {
            await phone.app.catalogue.refresh();
            return phone.state.shop.collections.some((each) => each.id === collection.id);
        });
        ({ id } = sheets[0]);
        vendor.decide.mockResolvedValueOnce('awaiting_approval');
        await phone.app.purchases.buy(collection);
        expect(selectPurchaseOf(phone.state, [id])).toEqual({ step: 'awaiting_approval' });

        failReceipts(503);
        await phone.billing.approveAll();
        await phone.app.purchases.resume();
        await expect(buy()).rejects.toMatchObject({ title: 'Already paid for' });
        expect(vendor.decide).toHaveBeenCalledTimes(1);
    });

    test('that is paid for stops a charge for a smaller collection within it', async () => {
        const { collection, sheets } = await world.publishCollection([small, small]);
        const { id: smallerId } = await world.backend.operator.collections.create(
            { ...collection, id: `${collection.id}.part` },
            await world.backend.operator.catalogue.list([sheets[0].id]),
        );
        await phone.until(async () => {
            await phone.app.catalogue.refresh();
            return phone.state.shop.collections.some((each) => each.id === smallerId);
        });
        failReceipts(503);
        await phone.app.purchases.buy(collection);
        id = smallerId;
        await expect(buy()).rejects.toMatchObject({ title: 'Already paid for' });
    });

    test('that only the vendor knows of is restored on a new phone, beside the account’s maps', async () => {
        await buy();
        const { collection } = await world.publishCollection([small, small]);
        await phone.billing.charge(collection.id);
        phone = await phoneWithBilling();
        await signIn();
        await phone.until(owned);
        expect(await phone.app.purchases.restore()).toEqual({ addedCount: 2, problems: [] });
        expect([phone.state.installs.maps, vendor.decide.mock.calls.length]).toEqual([{}, 1]);
    });
});

test('the vendor is asked for each price once, and again if it could not be reached', async () => {
    const { product } = await world.give(phone, { max_zoom: 10 });
    const prices = { [product.id]: { amount: 400, currency: 'JPY', text: '¥400' } };
    vendor.prices = jest.fn().mockRejectedValueOnce(new Error('Away')).mockResolvedValue(prices);
    await phone.until(() => {
        phone.app.prices.request([product]);
        return product.id in phone.state.shop.prices;
    });
    expect([phone.state.shop.prices, vendor.prices.mock.calls.length]).toEqual([prices, 2]);
});

test.each([
    ['portal', 'stale'],
    [500, 'failed'],
])('after a %s answer, the saved catalogue opens and is called %s', async (fault, status) => {
    await phone.until(() => phone.state.shop.catalogueStatus === 'fresh');
    phone.proxy.faultFor = () => fault;
    await phone.restart();
    await phone.until(() => phone.state.shop.catalogueStatus === status);
    expect(phone.state.shop.catalogue.map((product) => product.id)).toContain(id);
});
