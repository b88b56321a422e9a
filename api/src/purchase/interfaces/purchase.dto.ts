import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { productIdRule } from '../../map/interfaces/product.dto';

export class ReceiptDto extends createZodDto(
    z.object({
        store: z.enum(['apple', 'google']),
        product_id: productIdRule,
        proof: z
            .string()
            .min(1)
            .describe('A signed transaction (Apple) or purchase token (Google)'),
    }),
) {}

export class AppStoreNotificationDto extends createZodDto(
    z.object({ signedPayload: z.string().min(1) }),
) {}
