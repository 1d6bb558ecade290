import { setImmediate } from "node:timers/promises";
import { startApiProcess, type ServerProcess } from "./support/apiProcess";
import { startLoopbackNws, type LoopbackNws } from "./support/loopbackNws";
import { buildPointsResponse } from "./support/nwsResponses";

jest.setTimeout(30_000);

let nws: LoopbackNws;
let api: ServerProcess;

beforeEach(async () => {
  nws = await startLoopbackNws(Date.now());
  api = await startApiProcess({ NWS_BASE_URL: nws.baseUrl });
});

afterEach(() => Promise.all([api.stop(), nws.stop()]));

test("serves every asset that the link page references", async () => {
  const markup = await (await fetch(`${api.baseUrl}/s?n=Lunch&lat=33&lon=-115`)).text();
  const assetPaths = [...new Set(markup.match(/\/assets\/[\w.]+/g))];

  const responses = await Promise.all(
    assetPaths.map((path) => fetch(api.baseUrl + path, { method: "HEAD" })),
  );

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
});

test("logs an upstream failure without any query or address", async () => {
  nws.setReplies("points", { status: 404 });

  await fetch(`${api.baseUrl}/s?n=Lunch&lat=33.1234&lon=-115.1234`);
  await fetch(`${api.baseUrl}/weather?lat=33.1234&lon=-115.1234`);
  await api.stop();

  expect(api.getOutput()).toContain("NWS points request failed: HTTP status 404");
  expect(api.getOutput()).not.toMatch(/Lunch|33\.|115\.|127\.0/);
});

test("finishes a request in flight before it exits on SIGTERM", async () => {
  nws.setReplies("points", { status: 500 }, { body: buildPointsResponse() });
  const pendingResponse = fetch(`${api.baseUrl}/weather?lat=32.99&lon=-115.07`);
  while (nws.getRequests("points").length === 0) await setImmediate();

  const exitCode = await api.stop();

  expect((await pendingResponse).status).toBe(200);
  expect(exitCode).toBe(0);
});

test("exits with code 1 and the cause when its port is in use", async () => {
  const environment = { NWS_BASE_URL: nws.baseUrl, PORT: new URL(api.baseUrl).port };

  await expect(startApiProcess(environment)).rejects.toThrow(/Exit code 1: .*EADDRINUSE/);
});
