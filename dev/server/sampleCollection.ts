import type { OperatorContext } from '@hachure/api';

const LAKE_DISTRICT = {
    id: 'gb.25k.lakes',
    name: 'Lake District',
    price: { amount_minor: 499, currency: 'GBP' },
} as const;
const SHEET_IDS = ['gb.25k.ny10', 'gb.25k.ny20', 'gb.25k.ny11', 'gb.25k.ny21'];

/** Sells as one whichever of the Lake District's samples are published. */
export async function publishSampleCollection({
    catalogue,
    collections,
}: OperatorContext): Promise<void> {
    const sheets = await catalogue.list(SHEET_IDS);
    const [existing] = await catalogue.listCollections([LAKE_DISTRICT.id]);
    if (existing) await collections.addSheets(existing.id, sheets);
    else if (sheets.length > 1) await collections.create(LAKE_DISTRICT, sheets);
}
