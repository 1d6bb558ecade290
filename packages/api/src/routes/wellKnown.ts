import { SHARE_PATH } from "@slipface/shared/shareLinks";
import { Hono } from "hono";
import type { Environment } from "../environment";

const APP_IDENTIFIER = "app.slipface";

/** The two files with which iOS and Android verify that share links belong to the app. */
export function createWellKnownRoutes(environment: Environment): Hono {
  const { APPLE_TEAM_ID: teamId, ANDROID_CERT_FINGERPRINTS: fingerprints } = environment;
  const routes = new Hono();
  routes.get("/apple-app-site-association", (context) => {
    if (!teamId) return context.json({ error: "APPLE_TEAM_ID is not set." }, 404);
    const details = [
      { appIDs: [`${teamId}.${APP_IDENTIFIER}`], components: [{ "/": SHARE_PATH }] },
    ];
    return context.json({ applinks: { details } });
  });
  routes.get("/assetlinks.json", (context) => {
    if (!fingerprints) {
      return context.json({ error: "ANDROID_CERT_FINGERPRINTS is not set." }, 404);
    }
    const target = {
      namespace: "android_app",
      package_name: APP_IDENTIFIER,
      sha256_cert_fingerprints: fingerprints,
    };
    return context.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
  });
  return routes;
}
