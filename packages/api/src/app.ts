import { serveStatic } from "@hono/node-server/serve-static";
import { SHARE_PATH } from "@slipface/shared/shareLinks";
import { Hono } from "hono";
import type { Environment } from "./environment";
import { renderNotFoundPage } from "./page/errorPages";
import { createPageHeaders } from "./page/pageHeaders";
import { createSharedSpotRoute } from "./routes/sharedSpot";
import { createWeatherRoute } from "./routes/weather";
import { createWellKnownRoutes } from "./routes/wellKnown";
import type { WeatherService } from "./services/weatherService";

interface AppOptions {
  environment: Environment;
  weatherService: WeatherService;
  /** Holds the link page's bundled `assets` directory. */
  publicDirectory: string;
}

export function createApp({ environment, weatherService, publicDirectory }: AppOptions): Hono {
  const app = new Hono({ strict: false });
  app.route("/weather", createWeatherRoute(weatherService));
  app.route(SHARE_PATH, createSharedSpotRoute(environment.GOOGLE_MAPS_BROWSER_KEY));
  app.route("/.well-known", createWellKnownRoutes(environment));
  app.use("/assets/*", async (context, next) => {
    await next();
    if (context.res.ok) context.header("Cache-Control", "public, max-age=3600");
  });
  app.get("/assets/*", serveStatic({ root: publicDirectory }));
  app.notFound((context) => context.html(renderNotFoundPage(), 404, createPageHeaders(null)));
  return app;
}
