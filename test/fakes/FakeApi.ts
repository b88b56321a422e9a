import {
    type Entitlement,
    type MapProduct,
    type Receipt,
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
        this.answer('catalogue', () => {
            const products = [...this.manifests.keys()].map((id) => this.product(id));
            const etag = products.map(({ id, version }) => id + version).join();
            return etag === known ? null : { etag, products };
        });

    entitlements = (token: string) =>
        this.answerFor(token, 'entitlements', (account) =>
            [...account.owned.keys()].map((id) => this.entitlement(account, id)),
        );

    redeem = (token: string, { product_id, proof }: Receipt) =>
        this.answerFor(token, 'redeem', (account) => {
            const sale = this.sales.get(proof);
            if (sale?.product_id !== product_id) refuse('receipt_refused');
            if ((sale.holder ??= account) !== account) refuse('receipt_held');
            if (!account.owned.has(product_id))
                account.owned.set(product_id, new Date().toISOString());
            return this.entitlement(account, product_id);
        });

    manifest = (token: string, id: string) =>
        this.answerFor(token, 'manifest', ({ owned }) =>
            owned.has(id) ? this.manifests.get(id)! : refuse('not_owned'),
        );

    urlOf = ({ id }: Edition, resource: string) => `memory:/maps/${id}/${resource}`;

    places = (query: string) =>
        this.answer('places', () => {
            const landmarks = [...this.manifests.values()].flatMap(
                (manifest) => manifest.landmarks,
            );
            const found = landmarks.filter(({ name }) =>
                name.toLowerCase().startsWith(query.toLowerCase()),
            );
            return {
                places: found.map(({ name, kind, lat, lon }) => ({
                    name,
                    kind: kind === 'settlement' ? ('village' as const) : kind,
                    lat,
                    lon,
                    county: null,
                })),
                caveat: null,
            };
        });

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
            product: this.product(product_id),
        };
    }
}
