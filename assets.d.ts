// Metro resolves an imported asset to a module id.
declare module "*.png" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.ttf" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.wav" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.zip" {
  const assetModule: number;
  export default assetModule;
}
