import type { MapProduct, Receipt } from '@hachure/core';
import { ApiError, isApiError } from '../../ports/Api';
import type { Cancel } from '../../ports/Clock';
import { selectSignedIn, signInWanted } from '../../reducer/account.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { type Purchase, purchaseMoved } from '../../reducer/shop.reducer';
import { type Intent, PurchaseIntents } from '../../storage/PurchaseIntents';
import type { Account } from '../account/Account';
import type { Prompted, Session } from '../account/Session';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { MyMaps } from '../maps/MyMaps';
import type { Entitlements } from './Entitlements';

const RETRY_MS = 15_000;
/** Longer than either store lets a payment stay pending. */
const UNPAID_INTENT_MS = 30 * 24 * 3600 * 1000;

export interface Restored {
    addedCount: number;
    /** Why some of the store's receipts brought no map. */
    problems: string[];
}

/** Buying. Each step is written down before it is taken, so that paid never means lost. */
export class Purchases {
    private readonly intents: PurchaseIntents;
    private readonly busy = new Set<string>();
    private cancelRetry?: Cancel;

    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly account: Account,
        private readonly entitlements: Entitlements,
        private readonly myMaps: MyMaps,
    ) {
        this.intents = new PurchaseIntents(context.database);
    }

    async buy(productId: string): Promise<void> {
        const { store, device } = this.context;
        if (!selectSignedIn(store.getState())) return void store.dispatch(signInWanted(true));
        await this.unlessBusy(productId, async () => {
            const intent = this.newIntent(productId);
            const earlier = (await this.intents.of(intent.user_id)).find(
                (open) => open.product_id === productId,
            );
            if (earlier?.receipt) return this.complete(earlier, earlier.receipt, 'asked');

            if (!(await this.mayCharge(intent))) return;
            await this.intents.save(earlier ?? intent);
            this.show(intent, { step: 'paying' });
            // A store that fails part of the way through may have charged, so the intent stays open.
            const answer = await device.billing.purchase(productId).catch(() => null);
            if (answer?.status === 'paid') return this.complete(intent, answer.receipt, 'asked');
            if (!answer || answer.status === 'already_owned') {
                const receipt = await this.findReceipt(productId);
                if (!receipt) return this.show(intent, { step: 'unavailable' });
                if (answer)
                    store.dispatch(
                        noticeShown('You had already paid for this map, so there is no charge.'),
                    );
                return this.complete(intent, receipt, 'asked');
            }
            if (answer.status === 'awaiting_approval')
                await this.intents.save({ ...intent, awaiting_approval: true });
            else if (!earlier) await this.intents.close(intent);
            this.show(intent, { step: answer.status });
        });
    }

    /** Carries on with whatever a kill, a lost signal or a wait for approval left open. */
    async resume(): Promise<void> {
        const { userId } = this.session;
        const carryOn = async (intent: Intent) => {
            const receipt = intent.receipt ?? (await this.findReceipt(intent.product_id));
            const ageMs = this.context.device.clock.nowMs() - intent.begun_at_ms;
            if (receipt) await this.complete(intent, receipt, 'unasked');
            else if (receipt === null && ageMs > UNPAID_INTENT_MS) await this.intents.close(intent);
            else if (intent.awaiting_approval) this.show(intent, { step: 'awaiting_approval' });
        };
        const open = userId ? await this.intents.of(userId) : [];
        await Promise.all(
            open.map((intent) => this.unlessBusy(intent.product_id, () => carryOn(intent))),
        );
    }

    /** Gathers maps from the account and from the store. It downloads none of them. */
    async restore(): Promise<Restored> {
        const { store, device } = this.context;
        const before = store.getState().shop.owned;
        await this.entitlements.refresh('asked');
        const receipts = await device.billing.restore().catch(() => {
            throw new UserError(
                'The store is not answering',
                'The maps on your account are listed. Try again later for any others.',
            );
        });
        const problems = new Set<string>();
        for (const receipt of receipts) {
            if (store.getState().shop.owned[receipt.product_id]) continue;
            const outcome = await this.redeem(this.newIntent(receipt.product_id), receipt, 'asked');
            if (outcome instanceof ApiError) problems.add(outcome.message);
        }
        const added = Object.keys(store.getState().shop.owned).filter((id) => !before[id]);
        return { addedCount: added.length, problems: [...problems] };
    }

    /** Another device may have bought the map, or closed the account, since this one last heard. */
    private async mayCharge(intent: Intent): Promise<boolean> {
        await this.account.refresh();
        const owned = (await this.entitlements.refresh('asked')).find(
            ({ id }) => id === intent.product_id,
        );
        if (owned) await this.fetch(owned);
        return !owned;
    }

    private async fetch(product: MapProduct): Promise<void> {
        if (!this.context.store.getState().installs.maps[product.id])
            await this.myMaps.download([product]);
    }

    private async complete(intent: Intent, receipt: Receipt, prompted: Prompted): Promise<void> {
        const product = await this.redeem(intent, receipt, prompted);
        if (!(product instanceof ApiError) && intent.user_id === this.session.userId)
            await this.fetch(product);
    }

    /** A receipt is dropped only on a grant, or on a refusal that no later try could change. */
    private async redeem(
        intent: Intent,
        receipt: Receipt,
        prompted: Prompted,
    ): Promise<MapProduct | ApiError> {
        const { device } = this.context;
        // On a full disk the open intent and the store's own records still lead back to it.
        await this.intents.save({ ...intent, receipt }).catch(() => undefined);
        if (intent.user_id !== this.session.userId)
            return new ApiError('signed_out', 'Sign in to carry on.');
        if (prompted === 'asked') this.show(intent, { step: 'confirming' });
        try {
            const { product } = await this.session.call(prompted, (token) =>
                device.api.redeem(token, receipt),
            );
            if (intent.user_id === this.session.userId) await this.entitlements.add(product);
            await this.intents.close(intent);
            this.show(intent, null);
            return product;
        } catch (error) {
            if (isApiError(error, 'receipt_refused', 'receipt_held')) {
                await this.intents.close(intent);
                this.show(intent, { step: 'refused', reason: error.message });
                return error;
            }
            this.show(intent, {
                step: isApiError(error, 'purchase_pending')
                    ? 'awaiting_approval'
                    : 'paid_unconfirmed',
            });
            this.cancelRetry?.();
            this.cancelRetry = device.clock.after(RETRY_MS, () =>
                this.context.reportFailure(this.resume()),
            );
            if (error instanceof ApiError) return error;
            throw error;
        }
    }

    /** Null if the store has no such receipt; undefined if it could not say. */
    private async findReceipt(productId: string): Promise<Receipt | null | undefined> {
        const receipts = await this.context.device.billing.restore().catch(() => undefined);
        return receipts && (receipts.find((receipt) => receipt.product_id === productId) ?? null);
    }

    private newIntent(product_id: string): Intent {
        const begun_at_ms = this.context.device.clock.nowMs();
        return {
            user_id: this.session.userId!,
            product_id,
            begun_at_ms,
            awaiting_approval: false,
            receipt: null,
        };
    }

    /** Ignores a second tap, or the return to the foreground as the store's own sheet closes. */
    private async unlessBusy(productId: string, work: () => Promise<void>): Promise<void> {
        if (this.busy.has(productId)) return;
        this.busy.add(productId);
        await work().finally(() => this.busy.delete(productId));
    }

    private show({ user_id, product_id }: Intent, purchase: Purchase | null): void {
        if (user_id === this.session.userId)
            this.context.store.dispatch(purchaseMoved({ id: product_id, purchase }));
    }
}
