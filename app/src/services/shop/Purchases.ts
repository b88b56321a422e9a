import type { Product, Receipt } from '@hachure/core';
import type { PurchaseResult } from '../../ports/Billing';
import { type Cancel, onAbort } from '../../ports/Clock';
import { selectSignedIn, signInWanted } from '../../reducer/account.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { type Intent, PurchaseIntents } from '../../storage/PurchaseIntents';
import type { Prompted, Session } from '../account/Session';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { MyMaps } from '../maps/MyMaps';
import type { Catalogue } from './Catalogue';
import { withDeadline } from './deadline';
import type { Entitlements } from './Entitlements';
import { Offers } from './Offers';
import { INTENT_LIFE_MS, isFinalRefusal, Receipts } from './Receipts';

const RETRY_MS = 15_000;

export interface Restored {
    /** How many sheets the account gained. */
    addedCount: number;
    /** Why some of the vendor's receipts brought no map. */
    problems: string[];
}

/** Buying. Each step is saved before it is taken, so that a kill or a lost signal loses no payment. */
export class Purchases {
    private readonly intents: PurchaseIntents;
    private readonly offers: Offers;
    private readonly receipts: Receipts;
    private readonly busy = new Set<string>();
    private running?: AbortSignal;
    private cancelRetry?: Cancel;

    constructor(
        private readonly context: Context,
        private readonly session: Session,
        catalogue: Catalogue,
        private readonly entitlements: Entitlements,
        myMaps: MyMaps,
    ) {
        this.intents = new PurchaseIntents(context.database);
        this.offers = new Offers(context, session, catalogue, entitlements);
        this.receipts = new Receipts(context, session, this.intents, entitlements, myMaps);
    }

    /** Until `signal` aborts, a receipt that the server could not take is sent again by itself. */
    start(signal: AbortSignal): void {
        this.running = signal;
        onAbort(signal, () => this.cancelRetry?.());
    }

    /** A sheet downloads once it is bought. Of a collection, only those in `downloadIds` do. */
    async buy(product: Pick<Product, 'id' | 'name'>, downloadIds?: string[]): Promise<void> {
        const { store } = this.context;
        if (!selectSignedIn(store.getState())) return void store.dispatch(signInWanted(true));
        const intent = this.newIntent(product.id, downloadIds);
        await this.unlessBusy(intent, async () => {
            const open = await this.intents.of(intent.user_id);
            const earlier = open.find(
                (each) =>
                    each.product_id === product.id &&
                    !each.granted &&
                    (each.receipt || !each.turned_down),
            );
            if (earlier?.receipt) return this.redeem(earlier, earlier.receipt, 'asked');
            if ((await this.offers.check(product)) === 'owned')
                return this.receipts.download(intent, product);
            return this.pay({ ...intent, names_account: earlier?.names_account ?? true }, earlier);
        });
    }

    /** Carries on with whatever a kill, a lost signal or a wait for approval left open. */
    async resume(): Promise<void> {
        const open = await this.intents.of(this.session.userId);
        await Promise.all(
            open.map((intent) => this.unlessBusy(intent, () => this.carryOn(intent))),
        );
    }

    /** No vendor says when approval is refused. The intent stays open, in case it does come. */
    async stopAwaiting(productIds: string[]): Promise<void> {
        for (const intent of await this.intents.of(this.session.userId)) {
            if (!intent.awaiting_approval || !productIds.includes(intent.product_id)) continue;
            if (intent.receipt)
                throw new UserError('Still pending', 'The store has not yet settled this payment.');
            await this.intents.save({ ...intent, awaiting_approval: false, turned_down: true });
            this.receipts.show(intent, null);
        }
    }

    /** Gathers maps from the account and from the vendor. It downloads only what was waiting to. */
    async restore(): Promise<Restored> {
        const { store, device } = this.context;
        const before = store.getState().shop.owned;
        await withDeadline(device.clock, this.entitlements.refresh('asked'));
        const receipts = await this.receipts.fromVendor();
        if (!receipts) {
            throw new UserError(
                'The store is not answering',
                'The maps on your account are listed. Try again later for any others.',
            );
        }
        const open = await this.intents.of(this.session.userId);
        const problems = new Set<string>();
        // Send owned maps' receipts too, since a collection that gives one could be refunded.
        for (const receipt of receipts) {
            const { product_id } = receipt;
            const intent = open.find((other) => other.product_id === product_id && !other.granted);
            const refusal = await this.redeem(
                intent ?? this.newIntent(product_id, []),
                receipt,
                'asked',
            );
            if (refusal) problems.add(refusal.message);
            if (refusal && !isFinalRefusal(refusal) && refusal.code !== 'purchase_pending') break;
        }
        const added = Object.keys(store.getState().shop.owned).filter((id) => !before[id]);
        return { addedCount: added.length, problems: [...problems] };
    }

    private async pay(intent: Intent, earlier?: Intent): Promise<unknown> {
        const { store, device, log } = this.context;
        await this.intents.save({ ...intent, awaiting_approval: !!earlier?.awaiting_approval });
        this.receipts.show(intent, { step: 'paying' });
        const answer: PurchaseResult | void = await device.billing
            .purchase(intent.product_id, intent.user_id)
            .catch((error) => log.error('Paying', error));
        if (answer?.status === 'paid') {
            const { receipt } = answer;
            return this.redeem({ ...intent, receipt }, receipt, 'asked');
        }

        const status = answer?.status;
        if (status === 'awaiting_approval') {
            await this.intents.save({ ...intent, awaiting_approval: true });
            return this.receipts.show(intent, { step: status });
        }
        if (status && status !== 'already_owned' && !earlier) {
            await this.intents.close(intent);
            return this.receipts.show(intent, { step: status });
        }
        // This try or an earlier one may have charged, or may yet, so the intent stays open.
        const receipt = await this.receipts.find(intent);
        if (!receipt) {
            const failure =
                status === 'declined' || status === 'unavailable' ? status : 'unanswered';
            const step = earlier?.awaiting_approval ? 'awaiting_approval' : failure;
            return this.receipts.show(intent, { step });
        }
        const refusal = await this.redeem(intent, receipt, 'asked');
        if (status && !refusal)
            store.dispatch(
                noticeShown('You had already paid for this, so there is no new charge.'),
            );
    }

    private async carryOn(intent: Intent): Promise<unknown> {
        const { receipts, context } = this;
        if (intent.receipt && intent.granted) return receipts.finish(intent, intent.receipt);
        if (intent.awaiting_approval) receipts.show(intent, { step: 'awaiting_approval' });
        else if (intent.receipt) receipts.show(intent, { step: 'paid_unconfirmed' });

        const receipt = intent.receipt ?? (await this.receipts.find(intent));
        if (receipt) return this.redeem(intent, receipt, 'unasked');
        if (
            receipt === null &&
            context.device.clock.nowMs() - intent.begun_at_ms > INTENT_LIFE_MS
        ) {
            await this.intents.close(intent);
            receipts.show(intent, null);
        }
    }

    private async redeem(intent: Intent, receipt: Receipt, prompted: Prompted) {
        const { device, reportFailure } = this.context;
        const refusal = await this.receipts.redeem(intent, receipt, prompted);
        if (refusal && !isFinalRefusal(refusal) && !this.running?.aborted) {
            this.cancelRetry?.();
            this.cancelRetry = device.clock.after(RETRY_MS, () => reportFailure(this.resume()));
        }
        return refusal;
    }

    private newIntent(product_id: string, download_ids?: string[]): Intent {
        return {
            user_id: this.session.userId!,
            product_id,
            begun_at_ms: this.context.device.clock.nowMs(),
            awaiting_approval: false,
            receipt: null,
            download_ids,
            names_account: true,
            granted: false,
        };
    }

    /** Ignores a second tap, or the return to the foreground as the vendor's payment screen closes. */
    private async unlessBusy(
        { user_id, product_id }: Intent,
        work: () => Promise<unknown>,
    ): Promise<void> {
        const key = `${user_id} ${product_id}`;
        if (this.busy.has(key)) return;
        this.busy.add(key);
        await work().finally(() => this.busy.delete(key));
    }
}
