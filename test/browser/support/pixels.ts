import sharp from 'sharp';
import type { Phone } from './Phone';

/** The middle of the map, clear of its controls. */
const MIDDLE = { x: 60, y: 200, width: 250, height: 330 };

export async function mapPixels(phone: Phone): Promise<number[][]> {
    await phone.mapDrawn();
    const bytes = await sharp(await phone.page.screenshot({ clip: MIDDLE }))
        .removeAlpha()
        .raw()
        .toBuffer();
    return Array.from({ length: bytes.length / 3 }, (_, index) => [
        ...bytes.subarray(index * 3, index * 3 + 3),
    ]);
}

export async function shareOfMap(
    phone: Phone,
    matches: (pixel: number[]) => boolean,
): Promise<number> {
    const pixels = await mapPixels(phone);
    return pixels.filter(matches).length / pixels.length;
}

/** Takes away the basic map and the backdrop, so that whatever the sheets leave bare is a hole. */
export function stripToSheets(phone: Phone): Promise<void> {
    return phone.page.evaluate(async () => {
        const { store, device } = window.hachure.services;
        await window.hachure.services.startup.settled();
        await device.files.remove('backdrop.png');
        const basic = Object.keys(store.getState().installs.tileSources).filter((id) =>
            id.startsWith('basic'),
        );
        store.dispatch({ type: 'installs/mapsRemoved', payload: basic });
    });
}

/** How many pixels change when the page behind the map goes from black to white. */
export async function seeThroughPixels(phone: Phone): Promise<number> {
    async function over(colour: string) {
        await phone.map.evaluate(
            (map, background) => Object.assign(map.style, { background }) && null,
            colour,
        );
        return mapPixels(phone);
    }
    const [black, white] = [await over('black'), await over('white')];
    return black.filter((pixel, index) => Math.abs(pixel[1] - white[index][1]) > 2).length;
}
