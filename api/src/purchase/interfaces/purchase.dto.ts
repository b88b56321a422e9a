import type { Receipt } from '@hachure/core';
import { z } from 'zod';
import { Follows } from '../../http/validation';
import { productIdRule } from '../../map/interfaces/product.dto';

export class ReceiptDto implements Receipt {
    @Follows(z.enum(['apple', 'google']))
    store!: Receipt['store'];

    @Follows(productIdRule)
    product_id!: string;

    @Follows(z.string().min(1).describe('A signed transaction (Apple) or purchase token (Google)'))
    proof!: string;
}

export class AppStoreNotificationDto {
    @Follows(z.string().min(1))
    signedPayload!: string;
}
