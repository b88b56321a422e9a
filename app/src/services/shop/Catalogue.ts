import type { TaggedCatalogue } from '../../ports/Api';
import { catalogueLoaded, catalogueStatusChanged } from '../../reducer/shop.reducer';
import { Document } from '../../storage/Document';
import type { Context } from '../Context';

/** What is for sale. A copy is kept, so that the shop and route coverage work offline. */
export class Catalogue {
    private readonly saved: Document<TaggedCatalogue>;
    private etag: string | null | undefined;
    private refreshing: Promise<void> | null = null;

    constructor(private readonly context: Context) {
        this.saved = new Document(context.database, 'catalogue');
    }

    refresh(): Promise<void> {
        return (this.refreshing ??= this.fetch().finally(() => (this.refreshing = null)));
    }

    private async fetch(): Promise<void> {
        const { store, device } = this.context;
        store.dispatch(catalogueStatusChanged('loading'));
        try {
            if (this.etag === undefined) this.show(await this.saved.read());
            const newer = await device.api.catalogue(this.etag ?? null);
            this.show(newer);
            if (newer) await this.saved.write(newer);
            store.dispatch(catalogueStatusChanged('fresh'));
        } catch {
            store.dispatch(catalogueStatusChanged('stale'));
        }
    }

    private show(catalogue: TaggedCatalogue | null): void {
        if (!catalogue) return;
        this.etag = catalogue.etag;
        this.context.store.dispatch(catalogueLoaded(catalogue.products));
    }
}
