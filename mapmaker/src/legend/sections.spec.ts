import { join } from 'node:path';
import sharp from 'sharp';
import sections from '../../../app/assets/maps/legend.json';

it('draws every symbol differently from every other', async () => {
    const entries = sections.flatMap((section) => section.entries);
    const sprite = await sharp(join(__dirname, '../../../app/assets/maps/legend.png'))
        .raw()
        .toBuffer();
    const bytes = sprite.length / entries.length;
    const swatch = ({ row }) => sprite.subarray(row * bytes, (row + 1) * bytes);
    const alike = entries.filter((a) =>
        entries.some((b) => a !== b && swatch(a).equals(swatch(b))),
    );
    expect(alike).toEqual([]);
});
