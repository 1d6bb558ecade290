import { getRequestListener } from "@hono/node-server";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { createApp } from "./app";
import { parseEnvironment } from "./environment";
import { describeError } from "./logging";
import { createNwsClient } from "./nws/client";
import { createWeatherService } from "./services/weatherService";

/** Ends before the app's own 10 s timeout. */
const NWS_TIMEOUT_MS = 8000;
const NWS_RETRY_DELAY_MS = 250;
const IDLE_CONNECTION_POLL_MS = 100;

function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

function startServer(): void {
  const environment = parseEnvironment(process.env);
  const weatherService = createWeatherService({
    nwsClient: createNwsClient({
      baseUrl: environment.NWS_BASE_URL,
      userAgent: environment.NWS_USER_AGENT,
      timeoutMs: NWS_TIMEOUT_MS,
      retryDelayMs: NWS_RETRY_DELAY_MS,
      logger: console,
    }),
    getNowMs: Date.now,
    logger: console,
  });
  const publicDirectory = path.join(import.meta.dirname, "public");
  const app = createApp({ environment, weatherService, publicDirectory });
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));

  server.on("error", exitWithError);
  server.listen(environment.PORT, () => {
    const { port } = server.address() as AddressInfo;
    console.log(`Slipface API listening on http://localhost:${port}`);
  });

  function stopServer(): void {
    server.close();
    // A keep-alive connection that is busy now would stay open after its response.
    setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS).unref();
    setTimeout(() => server.closeAllConnections(), NWS_TIMEOUT_MS + 1000).unref();
  }
  process.on("SIGTERM", stopServer).on("SIGINT", stopServer);
}

try {
  startServer();
} catch (error) {
  exitWithError(error);
}
