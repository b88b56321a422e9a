declare module 'vt-pbf' {
    export function fromGeojsonVt(layers: Record<string, { features: unknown[] }>): Uint8Array;
}
