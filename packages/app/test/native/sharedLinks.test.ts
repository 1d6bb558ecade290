import { execFileSync } from "node:child_process";
import path from "node:path";

// The default prebuild has no https origin, so this runs the config plugins in memory with one.
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: path.resolve(__dirname, "../.."),
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        SHARE_BASE_URL: "https://slipface.example",
      },
      encoding: "utf8",
      stdio: "pipe",
    },
  ),
)._internal.modResults;

test("the iOS entitlements list the associated domain", () => {
  expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
    "applinks:slipface.example",
  ]);
});

test("the Android manifest has a verified intent filter for /s", () => {
  const [{ activity: activities }] = android.manifest.manifest.application;

  expect(activities.flatMap((activity) => activity["intent-filter"] ?? [])).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ "android:autoVerify": "true" }),
      data: [
        {
          $: {
            "android:scheme": "https",
            "android:host": "slipface.example",
            "android:path": "/s",
          },
        },
      ],
    }),
  );
});
