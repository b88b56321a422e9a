import { receiptSchema } from '@hachure/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { productIdRule } from '../../map/interfaces/product.dto';

export class ReceiptDto extends createZodDto(receiptSchema.extend({ product_id: productIdRule })) {}

export class AppStoreNotificationDto extends createZodDto(
    z.object({ signedPayload: z.string().min(1) }),
) {}

export class PlayNotificationDto extends createZodDto(
    z.object({ message: z.object({ data: z.base64() }) }),
) {}
