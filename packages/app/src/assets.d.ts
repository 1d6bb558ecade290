// Metro resolves an imported image to an asset id.
declare module "*.jpg" {
  const assetId: number;
  export default assetId;
}

declare module "*.png" {
  const assetId: number;
  export default assetId;
}

// Babel inlines an imported migration as a string.
declare module "*.sql" {
  const statements: string;
  export default statements;
}
