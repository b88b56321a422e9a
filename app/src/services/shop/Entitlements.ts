import { isCollection, type Product } from '@hachure/core';
import { ApiError, type ProductList } from '../../ports/Api';
import { selectSignedIn } from '../../reducer/account.reducer';
import { ownedCleared, ownedCollectionsLoaded, ownedLoaded } from '../../reducer/shop.reducer';
import type { Prompted, Session } from '../account/Session';
import type { Context } from '../Context';
import { SavedProducts } from './SavedProducts';

/** The maps on the signed-in account. The list is kept, so that side-loading works offline. */
export class Entitlements {
    private etag: string | null = null;
    /** Lists are numbered as they are asked for, so that a slow one cannot replace a newer one. */
    private lastSerial = 0;
    private shownSerial = 0;

    constructor(
        private readonly context: Context,
        private readonly session: Session,
    ) {}

    /** Shows the saved list of whoever is now signed in. */
    async load(): Promise<void> {
        const serial = (this.shownSerial = ++this.lastSerial);
        this.etag = null;
        this.context.store.dispatch(ownedCleared());
        const saved = await this.saved().read();
        if (saved) this.show(saved, serial);
    }

    /** If the server gives no list, this throws when `asked`, and otherwise keeps the saved one. */
    async refresh(prompted: Prompted): Promise<void> {
        if (prompted === 'asked') await this.fetch(prompted);
        else await this.tryFetching();
    }

    /** For a product that the server has just granted. */
    async add(product: Product): Promise<void> {
        if (isCollection(product)) return this.fetch('unasked');
        const { owned, ownedCollections } = this.context.store.getState().shop;
        if (product.id in owned) return;
        const products = [...Object.values(owned), product];
        const collections = Object.values(ownedCollections);
        await this.save({ etag: null, products, collections }, ++this.lastSerial);
    }

    /** Asks the server before saying no, in case the sheet was bought elsewhere a moment ago. */
    async check(sheetId: string): Promise<'owned' | 'not_owned' | 'unreachable'> {
        const isOwned = () => Object.hasOwn(this.context.store.getState().shop.owned, sheetId);
        const isCurrent = isOwned() || (await this.tryFetching());
        if (isOwned()) return 'owned';
        return isCurrent ? 'not_owned' : 'unreachable';
    }

    /** False if the server was asked and gave no list. */
    private async tryFetching(): Promise<boolean> {
        try {
            if (selectSignedIn(this.context.store.getState())) await this.fetch('unasked');
            return true;
        } catch (error) {
            if (error instanceof ApiError) return false;
            throw error;
        }
    }

    private async fetch(prompted: Prompted): Promise<void> {
        const serial = ++this.lastSerial;
        const { userId } = this.session;
        const list = await this.session.call(prompted, (token) =>
            this.context.device.api.entitlements(token, this.etag),
        );
        if (!list || userId !== this.session.userId) return;
        // A sheet was bought while this list was on its way, so it may lack that sheet: ask again.
        if (serial < this.shownSerial && this.etag === null) await this.fetch(prompted);
        else await this.save(list, serial);
    }

    private async save(list: ProductList, serial: number): Promise<void> {
        if (this.show(list, serial)) await this.saved().write(list);
    }

    private show({ etag, products, collections }: ProductList, serial: number): boolean {
        if (serial < this.shownSerial) return false;
        this.shownSerial = serial;
        this.etag = etag;
        this.context.store.dispatch(ownedCollectionsLoaded(collections));
        this.context.store.dispatch(ownedLoaded(products));
        return true;
    }

    private saved(): SavedProducts {
        return new SavedProducts(this.context, `owned/${this.session.userId}`);
    }
}
