import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import sharp from "sharp";
import type { MercatorGrid } from "../../src/grid/mercator";
import { encodeGeoTiff } from "./geoTiff";
import { sampleGrid, samplePhotograph, type Rgb, type Surface } from "./terrain";

export const SAND: Rgb = [214, 190, 156];
export const MARKER = { eastM: -70, northM: 40, radiusM: 10 };
/** A plane that falls toward the east between these distances from ORIGIN. */
export const FACE = { startM: 20, endM: 100, angleDeg: 33 };
const MARKER_COLOR: Rgb = [30, 30, 120];
const FACE_SLOPE = Math.tan((FACE.angleDeg * Math.PI) / 180);

function getDuneHeightM(eastM: number): number {
  return 150 - FACE_SLOPE * Math.min(Math.max(eastM, FACE.startM), FACE.endM);
}

function getDuneColor(eastM: number, northM: number): Rgb {
  const isMarker =
    (eastM - MARKER.eastM) ** 2 + (northM - MARKER.northM) ** 2 < MARKER.radiusM ** 2;
  return isMarker ? MARKER_COLOR : SAND;
}

export interface Exchange {
  url: URL;
  requestIndex: number;
  /** The correct answer. */
  body: Buffer;
  response: ServerResponse;
}

export interface UsgsServerOptions {
  getHeightM?: Surface;
  getColor?: Surface<Rgb>;
  /** Sends the answer, or a failure in its place. */
  sendResponse?: (exchange: Exchange) => unknown;
}

export interface UsgsServer {
  baseUrl: string;
  requestUrls: URL[];
  close(): Promise<void>;
}

const openServers = new Set<UsgsServer>();
/** Most tests request the same megapixel images. */
const imageCache: { surface: Surface<unknown>; query: string; body: Buffer }[] = [];

afterAll(() => Promise.all([...openServers].map((server) => server.close())));

function parseGrid({ searchParams }: URL): MercatorGrid {
  const [minX, , maxX, maxY] = String(searchParams.get("bbox")).split(",").map(Number);
  const [width, height] = String(searchParams.get("size")).split(",").map(Number);
  return { minX, maxY, pixelSize: (maxX - minX) / width, width, height };
}

function encodePhotograph(grid: MercatorGrid, getColor: Surface<Rgb>): Promise<Buffer> {
  const raw = { width: grid.width, height: grid.height, channels: 3 } as const;
  return sharp(samplePhotograph(grid, getColor), { raw }).jpeg({ quality: 90 }).toBuffer();
}

async function createBody(
  url: URL,
  { getHeightM = getDuneHeightM, getColor = getDuneColor }: UsgsServerOptions,
): Promise<Buffer> {
  if (url.pathname.endsWith("/query")) {
    return Buffer.from(
      JSON.stringify({ features: [{ attributes: { acquisition_date: Date.UTC(2024, 5, 3) } }] }),
    );
  }
  const isElevation = url.pathname.includes("/3DEPElevation/");
  const surface = isElevation ? getHeightM : getColor;
  const cachedImage = imageCache.find(
    (image) => image.surface === surface && image.query === url.search,
  );
  if (cachedImage) return cachedImage.body;
  const grid = parseGrid(url);
  const body = isElevation
    ? encodeGeoTiff({ samples: sampleGrid(grid, getHeightM), grid })
    : await encodePhotograph(grid, getColor);
  imageCache.push({ surface, query: url.search, body });
  return body;
}

/** Starts a loopback server that answers `exportImage` for the requested bbox from generated terrain. */
export async function startUsgsServer(options: UsgsServerOptions = {}): Promise<UsgsServer> {
  const { sendResponse = ({ response, body }) => response.end(body) } = options;
  const requestUrls: URL[] = [];
  const httpServer = createServer(async (request, response) => {
    const url = new URL(String(request.url), server.baseUrl);
    const requestIndex = requestUrls.push(url) - 1;
    sendResponse({ url, requestIndex, body: await createBody(url, options), response });
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  const server: UsgsServer = {
    baseUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    requestUrls,
    async close() {
      openServers.delete(server);
      httpServer.closeAllConnections();
      await once(httpServer.close(), "close");
    },
  };
  openServers.add(server);
  return server;
}
