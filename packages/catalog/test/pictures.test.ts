import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { PLACES } from "../src";

const PICTURES_DIRECTORY = path.join(__dirname, "..", "pictures");
const fileNames = readdirSync(PICTURES_DIRECTORY).filter((name) =>
  /\.(jpe?g|png|webp)$/.test(name),
);
const pictures = fileNames.map((name) => readFileSync(path.join(PICTURES_DIRECTORY, name)));

test("has a picture for each place and no others", () => {
  expect(new Set(fileNames)).toEqual(new Set(PLACES.map((place) => place.photoAsset)));
});

test("has no two identical pictures", () => {
  expect(new Set(pictures.map((picture) => picture.toString("base64"))).size).toBe(PLACES.length);
});

test("keeps the pictures under 6 MB in total", () => {
  expect(Buffer.concat(pictures).length).toBeLessThan(6_000_000);
});
