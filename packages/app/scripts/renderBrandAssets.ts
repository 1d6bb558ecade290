// Renders the PNG files in assets/ from the SVG files in assets/brand/.
// Usage: npx tsx packages/app/scripts/renderBrandAssets.ts
import path from "node:path";
import sharp, { type Sharp } from "sharp";

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets");
const ICON_PATH = path.join(ASSETS_DIRECTORY, "brand", "icon.svg");
const MARK_PATH = path.join(ASSETS_DIRECTORY, "brand", "mark.svg");
const ICON_SIZE_PX = 1024;
// Android guarantees only a circle of 66 dp in the 108 dp layer of an adaptive icon.
const SAFE_ZONE_SIZE_PX = 624;
const CORNER_RADIUS_RATIO = 0.225;

function renderRoundedTile(sizePx: number): Sharp {
  const mask = `<svg width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${sizePx * CORNER_RADIUS_RATIO}" />
  </svg>`;
  return sharp(ICON_PATH)
    .resize(sizePx)
    .composite([{ input: Buffer.from(mask), blend: "dest-in" }]);
}

function renderMark(markSizePx: number, canvasSizePx: number): Sharp {
  const marginPx = (canvasSizePx - markSizePx) / 2;
  return sharp(MARK_PATH).resize(markSizePx).extend({
    top: marginPx,
    right: marginPx,
    bottom: marginPx,
    left: marginPx,
    background: "#00000000",
  });
}

/** Sets the color channels to white and keeps the alpha channel. */
function convertToWhite(image: Sharp): Sharp {
  return image.linear(0, 255);
}

async function renderBrandAssets(): Promise<void> {
  const imagesByFileName = {
    "icon.png": sharp(ICON_PATH).removeAlpha(),
    "adaptive-icon.png": renderMark(SAFE_ZONE_SIZE_PX, ICON_SIZE_PX),
    "monochrome-icon.png": convertToWhite(renderMark(SAFE_ZONE_SIZE_PX, ICON_SIZE_PX)),
    "notification-icon.png": convertToWhite(renderMark(96, 96)),
    "splash-icon.png": renderRoundedTile(ICON_SIZE_PX),
    "favicon.png": renderRoundedTile(48),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

void renderBrandAssets();
