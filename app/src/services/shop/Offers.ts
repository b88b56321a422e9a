import type { Offer, Product } from '@hachure/core';
import type { Session } from '../account/Session';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { Catalogue } from './Catalogue';
import { selectOpenCollections } from './checkoutState';
import { withDeadline } from './deadline';
import type { Entitlements } from './Entitlements';

/** The last check before a charge: a product may be bought or withdrawn while its page is open. */
export class Offers {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly catalogue: Catalogue,
        private readonly entitlements: Entitlements,
    ) {}

    /** Throws, with the reason, if it is neither. */
    async check({ id, name }: Pick<Product, 'id' | 'name'>): Promise<'owned' | 'buyable'> {
        const { store, device } = this.context;
        const { owned, for_sale } = await withDeadline(device.clock, this.fetch(id));
        if (owned) return 'owned';
        const state = store.getState();
        const paid = selectOpenCollections(state, [id]).find(
            (collection) => state.shop.purchases[collection.id]?.step !== 'awaiting_approval',
        );
        if (paid) throw new UserError('Already paid for', `${name} comes with ${paid.name}.`);
        if (for_sale) return 'buyable';
        void this.catalogue.refresh();
        throw new UserError('No longer on sale', `${name} has been withdrawn from the shop.`);
    }

    private async fetch(id: string): Promise<Offer> {
        const { api } = this.context.device;
        const offer = await this.session.call('asked', (token) => api.offer(token, id));
        if (offer.owned) await this.entitlements.refresh('asked');
        return offer;
    }
}
