import { ApiError, isApiError, type ProductList } from '../../ports/Api';
import {
    catalogueLoaded,
    catalogueStatusChanged,
    collectionsLoaded,
} from '../../reducer/shop.reducer';
import type { Context } from '../Context';
import { SavedProducts } from './SavedProducts';

/** What is for sale. A copy is kept, so that the shop and route coverage work offline. */
export class Catalogue {
    private readonly saved: SavedProducts;
    private etag: string | null | undefined;
    private refreshing: Promise<void> | null = null;

    constructor(private readonly context: Context) {
        this.saved = new SavedProducts(context, 'catalogue');
    }

    /** Never rejects: `catalogueStatus` says how it went. */
    refresh(): Promise<void> {
        return (this.refreshing ??= this.fetch().finally(() => (this.refreshing = null)));
    }

    private async fetch(): Promise<void> {
        const { store, device, log } = this.context;
        store.dispatch(catalogueStatusChanged('loading'));
        try {
            if (this.etag === undefined) this.show(await this.saved.read());
            const newer = await device.api.catalogue(this.etag ?? null);
            this.show(newer);
            if (newer) await this.saved.write(newer);
            store.dispatch(catalogueStatusChanged('fresh'));
        } catch (error) {
            if (!(error instanceof ApiError)) log.error('Refreshing the catalogue', error);
            store.dispatch(
                catalogueStatusChanged(isApiError(error, 'unreachable') ? 'stale' : 'failed'),
            );
        }
    }

    private show(catalogue: ProductList | null): void {
        if (!catalogue) return;
        this.etag = catalogue.etag;
        this.context.store.dispatch(catalogueLoaded(catalogue.products));
        this.context.store.dispatch(collectionsLoaded(catalogue.collections));
    }
}
