import { join } from 'node:path';
import sharp from 'sharp';
import sections from '../../../app/assets/maps/legend.json';

const SPRITE = join(__dirname, '../../../app/assets/maps/legend.png');
const [width, height] = [168, 96];

it('draws every symbol differently from every other', async () => {
    const swatches = await Promise.all(
        sections
            .flatMap(({ entries }) => entries)
            .map(async ({ label, row, column }) => ({
                label,
                pixels: await sharp(SPRITE)
                    .extract({ left: column * width, top: row * height, width, height })
                    .raw()
                    .toBuffer(),
            })),
    );
    const alike = swatches.filter((a) =>
        swatches.some((b) => a !== b && a.pixels.equals(b.pixels)),
    );
    expect(alike.map(({ label }) => label)).toEqual([]);
});
