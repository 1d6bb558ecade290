// tsx reruns this file after each source change.
await import("./build.mjs");
await import("../dist/server.mjs");
