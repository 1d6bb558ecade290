import { startTestApi } from "./support/testApi";

const APPLE_PATH = "/.well-known/apple-app-site-association";
const ANDROID_PATH = "/.well-known/assetlinks.json";

function buildFingerprint(hexByte: string): string {
  return Array(32).fill(hexByte).join(":");
}

test("associates only /s with the iOS app", async () => {
  const { app } = await startTestApi({ variables: { APPLE_TEAM_ID: "TESTTEAM01" } });

  expect(await (await app.request(APPLE_PATH)).json()).toEqual({
    applinks: { details: [{ appIDs: ["TESTTEAM01.app.slipface"], components: [{ "/": "/s" }] }] },
  });
});

test("lists every Android certificate fingerprint in upper case", async () => {
  const { app } = await startTestApi({
    variables: {
      ANDROID_CERT_FINGERPRINTS: `${buildFingerprint("ab")}, ${buildFingerprint("01")}`,
    },
  });

  expect(await (await app.request(ANDROID_PATH)).json()).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "app.slipface",
        sha256_cert_fingerprints: [buildFingerprint("AB"), buildFingerprint("01")],
      },
    },
  ]);
});

test.each([APPLE_PATH, ANDROID_PATH])("responds 404 to %s until it is configured", async (path) => {
  const { fetchStatus } = await startTestApi();

  expect(await fetchStatus(path)).toBe(404);
});
