import type { Product, Receipt } from '@hachure/core';
import { ApiError, isApiError } from '../../ports/Api';
import { noticeShown } from '../../reducer/notice.reducer';
import { type Purchase, purchaseMoved } from '../../reducer/shop.reducer';
import type { Intent, PurchaseIntents } from '../../storage/PurchaseIntents';
import type { Prompted, Session } from '../account/Session';
import type { Context } from '../Context';
import type { MyMaps } from '../maps/MyMaps';
import { withDeadline } from './deadline';
import type { Entitlements } from './Entitlements';

/** Longer than either vendor lets a payment stay pending. */
export const INTENT_LIFE_MS = 30 * 24 * 3600 * 1000;

/** A refusal that no later try could change. */
export const isFinalRefusal = (error: ApiError): boolean =>
    isApiError(error, 'receipt_refused', 'receipt_held');

/** Turns a receipt into maps: on the account, finished with the vendor, and queued to download. */
export class Receipts {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly intents: PurchaseIntents,
        private readonly entitlements: Entitlements,
        private readonly myMaps: MyMaps,
    ) {}

    /** Undefined if the vendor does not answer. */
    fromVendor(): Promise<Receipt[] | undefined> {
        return this.context.device.billing.restore().catch(() => undefined);
    }

    /** Null if the vendor has no such receipt; undefined if it could not say. */
    async find({ product_id }: Intent): Promise<Receipt | null | undefined> {
        const receipts = await this.fromVendor();
        return receipts && (receipts.find((receipt) => receipt.product_id === product_id) ?? null);
    }

    /** Gives the reason if it was not granted. The receipt is then kept, unless that is final. */
    async redeem(open: Intent, receipt: Receipt, prompted: Prompted): Promise<ApiError | null> {
        const isNew = !open.receipt;
        const intent = { ...open, receipt, awaiting_approval: open.awaiting_approval && !isNew };
        if (prompted === 'asked') this.show(intent, { step: 'confirming' });
        let product;
        try {
            if (isNew && !open.awaiting_approval) await this.refuseIfAnothers(intent);
            await this.trySaving(intent);
            product = await withDeadline(
                this.context.device.clock,
                this.send(intent, receipt, prompted),
            );
        } catch (error) {
            await this.recordFailure(intent, error);
            if (error instanceof ApiError) return error;
            throw error;
        }
        this.show(intent, null);
        await this.download(intent, product);
        await this.finish(intent, receipt);
        return null;
    }

    /** If the vendor cannot be told now, the intent stays open to tell it later. */
    async finish(intent: Intent, receipt: Receipt): Promise<void> {
        await this.trySaving({ ...intent, granted: true });
        await this.context.device.billing.finish(receipt).then(
            () => this.intents.close(intent),
            (error) => this.context.log.error('Finishing a purchase', error),
        );
    }

    /** A download that cannot start must not look like a purchase that failed. */
    async download(intent: Intent, { id, name }: Pick<Product, 'id' | 'name'>): Promise<void> {
        const { store, errorMessage } = this.context;
        const { shop, installs } = store.getState();
        const sheets = (intent.download_ids ?? [id])
            .filter((sheetId) => !installs.maps[sheetId])
            .flatMap((sheetId) => shop.owned[sheetId] ?? []);
        if (sheets.length === 0) return;
        await this.myMaps.download(sheets).catch((error) => {
            store.dispatch(
                noticeShown(`${name} is yours, but is not downloaded. ${errorMessage(error)}`),
            );
        });
    }

    show({ user_id, product_id }: Intent, purchase: Purchase | null): void {
        if (user_id === this.session.userId)
            this.context.store.dispatch(purchaseMoved({ id: product_id, purchase }));
    }

    private async send(intent: Intent, receipt: Receipt, prompted: Prompted): Promise<Product> {
        const isCurrent = () => intent.user_id === this.session.userId;
        if (!isCurrent()) throw new ApiError('signed_out', 'Sign in to carry on.');
        const { product } = await this.session.call(prompted, (token) =>
            this.context.device.api.redeem(token, receipt),
        );
        if (isCurrent()) await this.entitlements.add(product);
        return product;
    }

    /** A receipt that names no account goes to the first to send it, so only its buyer may. */
    private async refuseIfAnothers({ user_id, product_id }: Intent): Promise<void> {
        const sinceMs = this.context.device.clock.nowMs() - INTENT_LIFE_MS;
        const unnamed = (await this.intents.all()).find(
            (other) =>
                other.product_id === product_id &&
                !other.names_account &&
                other.begun_at_ms > sinceMs,
        );
        if (!unnamed || unnamed.user_id === user_id) return;
        throw new ApiError(
            'receipt_held',
            'That map was bought for another Hachure account. Sign in to that one to use it.',
        );
    }

    private async recordFailure(intent: Intent, error: unknown): Promise<void> {
        if (error instanceof ApiError && isFinalRefusal(error)) {
            this.show(intent, { step: 'refused', reason: error.message });
            return this.intents.close(intent);
        }
        const isPending = isApiError(error, 'purchase_pending');
        if (isPending) await this.trySaving({ ...intent, awaiting_approval: true });
        this.show(intent, {
            step: isPending || intent.awaiting_approval ? 'awaiting_approval' : 'paid_unconfirmed',
        });
    }

    /** On a full disk, the intent as it was and the vendor's own records still lead back here. */
    private trySaving(intent: Intent): Promise<void> {
        return this.intents
            .save(intent)
            .catch((error) => this.context.log.error('Saving a purchase', error));
    }
}
