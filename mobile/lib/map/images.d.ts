/** Metro resolves an image import to its id in the asset registry. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
