declare module '*.jpg' {
    const assetId: number;
    export default assetId;
}

declare module '*.m4a' {
    const assetId: number;
    export default assetId;
}

declare module '*.mp4' {
    const assetId: number;
    export default assetId;
}

declare module '*.pdf' {
    const assetId: number;
    export default assetId;
}

declare module '*.png' {
    const assetId: number;
    export default assetId;
}
