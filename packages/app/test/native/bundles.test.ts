import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = path.resolve(__dirname, "../../dist/_expo/static/js");

/** Lists the repository's own modules in the bundle that `npm run build` wrote. */
function listBundledModules(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith(".hbc.map"));
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), "utf8"));
  return sources.filter((source) => !source.includes("node_modules"));
}

describe.each(["ios", "android"])("the %s production bundle", (platform) => {
  const modules = listBundledModules(platform);

  test("holds the real location adapter", () => {
    expect(modules).toContainEqual(expect.stringContaining("src/device/locationSource.ts"));
  });

  test("holds no module from dev/ or from a test directory", () => {
    expect(modules.filter((source) => /(^|\/)(dev|tests?)\//.test(source))).toEqual([]);
  });
});
