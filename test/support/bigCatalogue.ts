import { bboxOf, type MapProduct, type Outline } from '@hachure/core';

const SIDE_DEG = 0.07;

/** Sheets in rows across France, with about as much text as real ones. */
export function bigCatalogue(count: number): MapProduct[] {
    return Array.from({ length: count }, (_, index) => {
        const [west, south] = [(index % 90) * SIDE_DEG - 1, Math.floor(index / 90) * SIDE_DEG + 43];
        const corner = (east: number, north: number) =>
            [west + east * SIDE_DEG, south + north * SIDE_DEG].map((deg) => Number(deg.toFixed(6)));
        const outline = [corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)] as Outline;
        return {
            id: `fr.25k.s${index}`,
            name: `Forêt ${index}`,
            code: '31T AB12',
            country: 'FR',
            scale: 25000,
            version: 1,
            outline,
            bbox: bboxOf(outline),
            landmarks: [...'ABCDEFGHIJ'].map((letter) => `Tête de l’Étang ${letter}`),
            min_zoom: 10,
            max_zoom: 15,
            tile_size_px: 512,
            size_bytes: 20_000_000,
            has_heights: true,
            attribution: '© OpenStreetMap contributors, © OpenMapTiles. NASA SRTM.',
            price: { amount_minor: 249, currency: 'EUR' },
            for_sale: true,
        };
    });
}
