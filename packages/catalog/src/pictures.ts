/// <reference types="expo/types/metro-require" />

// Metro bundles every file that matches, so a new picture needs no import.
const pictureContext = require.context("../pictures", true, /\.(jpe?g|png|webp)$/);
const pictureKeys = new Set(pictureContext.keys());

/** Returns the Metro asset for `photoAsset`, from `pictures/aerial/` if the aerial build wrote one. */
export function getPlacePicture({ photoAsset }: { photoAsset: string }): number {
  const aerialKey = `./aerial/${photoAsset}`;
  return pictureContext<number>(pictureKeys.has(aerialKey) ? aerialKey : `./${photoAsset}`);
}
