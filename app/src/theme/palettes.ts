const SLATE = '#264653';
const MINT = '#78DBC8';
const WHITE = '#FFFFFF';
const BLACK = '#000000';

const light = {
    page: '#E4ECEA',
    card: WHITE,
    /** A quiet button, or the empty part of a bar, on a card. */
    well: '#E4ECEA',
    rule: '#BBC5C5',
    outline: '#6F8085',
    scrim: '#0D1B2099',
    shadow: '#0D1B2040',
    text: '#0D0E0E',
    muted: '#55666B',
    link: SLATE,
    slate: SLATE,
    onSlate: WHITE,
    slateWell: '#FFFFFF1F',
    mint: MINT,
    button: SLATE,
    onButton: WHITE,
    teal: '#2A9D87',
    good: '#207665',
    raspberry: '#D1406C',
    danger: '#BE2F5B',
    dangerButton: '#BE2F5B',

    // The mapping is pale in every theme, so what is drawn on it stays dark.
    paper: '#EFEDE0',
    mapInk: '#2B2B28',
    mapHalo: WHITE,
    mapVeil: '#FFFFFFD9',
    grid: '#3D8FC480',
    route: '#00B0FF',
    routeCasing: '#1C68D1',
    routeBand: '#0070FF66',
    walkedBand: '#55666B33',
    track: '#8420E0',
    /** Laid over the whole map. */
    mapDim: '#00000000',
    here: '#1C68D1',
    hereTint: '#1C68D129',
    stale: '#6F8085',
    staleTint: '#6F808529',
    forSale: SLATE,
    forSaleTint: '#FFFFFF14',
    bought: '#1C68D1',
    boughtTint: '#1C68D124',
    installed: '#207665',
    installedTint: '#2A9D8729',
};

export type Palette = typeof light;

const dark: Palette = {
    ...light,
    page: '#0D0E0E',
    card: '#1F2937',
    well: '#354253',
    rule: '#3C4858',
    outline: '#8696A0',
    scrim: '#000000B3',
    text: WHITE,
    muted: '#A9B8BC',
    link: MINT,
    button: MINT,
    onButton: SLATE,
    good: MINT,
    danger: '#F0789B',
    // Stronger, because the map's dimming lies over it.
    routeBand: '#005CFF94',
    mapDim: '#0D0E0E4D',
};

const contrast: Palette = {
    ...light,
    page: WHITE,
    well: WHITE,
    rule: BLACK,
    outline: BLACK,
    scrim: '#000000B3',
    text: BLACK,
    muted: BLACK,
    link: BLACK,
    slate: BLACK,
    slateWell: '#FFFFFF33',
    mint: '#FFE600',
    button: BLACK,
    teal: '#00594A',
    good: '#00594A',
    raspberry: '#A00030',
    danger: '#A00030',
    dangerButton: '#A00030',
    mapInk: BLACK,
    grid: '#14598CCC',
    routeCasing: BLACK,
    routeBand: '#0050FF8A',
    track: '#6A00C8',
    installed: '#00594A',
};

export const PALETTES = { light, dark, contrast };
