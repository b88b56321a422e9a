import type { MapProduct } from '@hachure/core';
import { ApiError } from '../../ports/Api';
import { selectSignedIn } from '../../reducer/account.reducer';
import { ownedLoaded, ownedCleared } from '../../reducer/shop.reducer';
import { Document } from '../../storage/Document';
import type { Prompted, Session } from '../account/Session';
import type { Context } from '../Context';

/** The maps on the signed-in account. The list is kept, so that side-loading works offline. */
export class Entitlements {
    /** Lets a slow answer see that a purchase or another answer has overtaken it. */
    private changes = 0;

    constructor(
        private readonly context: Context,
        private readonly session: Session,
    ) {}

    /** Shows the saved list of whoever is now signed in. */
    async load(): Promise<void> {
        const { store } = this.context;
        const changes = ++this.changes;
        store.dispatch(ownedCleared());
        const saved = await this.saved().read();
        if (saved && changes === this.changes) store.dispatch(ownedLoaded(saved));
    }

    /** Gives the server's list. Unasked, it gives none in place of a refusal. */
    async refresh(prompted: Prompted): Promise<MapProduct[]> {
        const { store, device } = this.context;
        if (prompted === 'unasked' && !selectSignedIn(store.getState())) return [];
        const changes = this.changes;
        try {
            const entitlements = await this.session.call(prompted, device.api.entitlements);
            const products = entitlements.map(({ product }) => product);
            if (changes === this.changes) await this.save(products);
            return products;
        } catch (error) {
            if (prompted === 'asked' || !(error instanceof ApiError)) throw error;
            return [];
        }
    }

    add(product: MapProduct): Promise<void> {
        return this.save(Object.values({ ...this.owned, [product.id]: product }));
    }

    /** Asks the server before saying no, in case the map was bought elsewhere a moment ago. */
    async includes(productId: string): Promise<boolean> {
        const isOwned = () => Object.hasOwn(this.owned, productId);
        if (!isOwned()) await this.refresh('unasked');
        return isOwned();
    }

    private get owned() {
        return this.context.store.getState().shop.owned;
    }

    private save(products: MapProduct[]): Promise<void> {
        this.changes++;
        this.context.store.dispatch(ownedLoaded(products));
        return this.saved().write(products);
    }

    private saved() {
        return new Document<MapProduct[]>(this.context.database, `owned/${this.session.userId}`);
    }
}
