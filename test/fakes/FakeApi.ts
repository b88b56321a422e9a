import {
    type Entitlement,
    type MapProduct,
    matchOf,
    namesIn,
    placeOf,
    type Receipt,
    searchKey,
    type SheetManifest,
    sheetOf,
} from '@hachure/core';
import { randomUUID } from 'node:crypto';
import { type Api, type Edition } from '../../app/src/ports/Api';
import { type Account, FakeAccounts, refuse } from './FakeAccounts';

/** Hachure's server, in memory. It passes the same contract suite as the real one. */
export class FakeApi extends FakeAccounts implements Api {
    private readonly manifests = new Map<string, SheetManifest>();
    private readonly sales = new Map<string, { product_id: string; holder?: Account }>();

    publish = (manifest: SheetManifest) => void this.manifests.set(manifest.id, manifest);

    sell(product_id: string): Receipt {
        const proof = randomUUID();
        this.sales.set(proof, { product_id });
        return { store: 'apple', product_id, proof };
    }

    catalogue = (known: string | null) =>
        this.answer('catalogue', () => this.listIfChanged(this.manifests.keys(), known));

    entitlements = (token: string, known: string | null) =>
        this.answerFor(token, 'entitlements', ({ owned }) =>
            this.listIfChanged(owned.keys(), known),
        );

    offer = (token: string, id: string) =>
        this.answerFor(token, 'offer', ({ owned }) => ({ for_sale: true, owned: owned.has(id) }));

    redeem = (token: string, { product_id, proof }: Receipt) =>
        this.answerFor(token, 'redeem', (account) => {
            const sale = this.sales.get(proof);
            if (sale?.product_id !== product_id) refuse('receipt_refused');
            if (!sale.holder || sale.holder.user.deletion_requested_at) sale.holder = account;
            if (sale.holder !== account) refuse('receipt_held');
            if (!account.owned.has(product_id))
                account.owned.set(product_id, new Date().toISOString());
            return this.entitlement(account, product_id);
        });

    manifest = (token: string, id: string) =>
        this.answerFor(token, 'manifest', ({ owned }) =>
            owned.has(id) ? this.manifests.get(id)! : refuse('not_owned'),
        );

    pageUrl = (page: string) => `memory:/${page}`;
    urlOf = ({ id }: Edition, resource: string) => `memory:/maps/${id}/${resource}`;
    shopTilesUrl = (scale: number) => `memory:/maps/tiles/${scale}/{z}/{x}/{y}`;

    places = (query: string) =>
        this.answer('places', () => {
            const landmarks = [...this.manifests.values()].flatMap(
                (manifest) => manifest.landmarks,
            );
            const places = landmarks.map(placeOf).flatMap((place) => {
                const match = matchOf(searchKey(query), namesIn(place.name));
                return match ? { ...place, match } : [];
            });
            return { places, caveat: null };
        });

    private listIfChanged(ids: Iterable<string>, knownEtag: string | null) {
        const products = [...ids].map((id) => this.product(id));
        const etag = products.map(({ id, version }) => id + version).join();
        return etag === knownEtag ? null : { etag, products, collections: [] };
    }

    private product(id: string): MapProduct {
        return {
            ...sheetOf(this.manifests.get(id)!),
            price: { amount_minor: 199, currency: 'GBP' },
            for_sale: true,
        };
    }

    private entitlement({ owned }: Account, product_id: string): Entitlement {
        return {
            product_id,
            granted_at: owned.get(product_id)!,
            test: false,
            product: this.product(product_id),
        };
    }
}
