import { AndroidConfig } from "expo/config-plugins";
import { readAndroidManifest, readProjectFile } from "./projectFiles";

function readCompactInfoPlist() {
  return readProjectFile("ios/Slipface/Info.plist").replace(/>\s+</g, "><");
}

test.each(["com.topografix.gpx", "com.google.earth.kml"])(
  "iOS declares and opens %s",
  (identifier) => {
    const infoPlist = readCompactInfoPlist();

    expect(infoPlist).toContain(`<key>UTTypeIdentifier</key><string>${identifier}</string>`);
    expect(infoPlist).toContain(
      `<key>LSItemContentTypes</key><array><string>${identifier}</string>`,
    );
  },
);

test("iOS passes the app a copy of an opened file", () => {
  expect(readCompactInfoPlist()).toContain("<key>LSSupportsOpeningDocumentsInPlace</key><false/>");
});

test.each([
  "application/gpx+xml",
  "application/vnd.google-earth.kml+xml",
  "application/octet-stream",
])("Android opens content of type %s", async (mimeType) => {
  const manifest = await readAndroidManifest();

  const intentFilters = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)["intent-filter"];

  expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
    $: { "android:scheme": "content", "android:mimeType": mimeType },
  });
});
