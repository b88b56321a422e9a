// Metro turns an imported asset into its number in the asset registry.
declare module '*.png' {
    const asset: number;
    export default asset;
}

declare module '*.zip' {
    const asset: number;
    export default asset;
}
