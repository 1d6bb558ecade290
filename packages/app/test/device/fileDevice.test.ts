import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFileDevice } from "../../src/device/fileDevice";

const mockFile = {
  uri: "file:///cache/exports/Ride.gpx",
  size: 3,
  bytes: async () => Uint8Array.of(1, 2, 3),
  create: jest.fn(),
  write: jest.fn(),
};
const mockDirectory = { exists: true, delete: jest.fn() };

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  File: jest.fn(() => mockFile),
  Directory: jest.fn(() => mockDirectory),
}));

test("offers files of every type, and returns null on cancel", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFileDevice().pickFile()).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

test("reads the picked file's cached copy under its original name", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: "file:///cache/4f1c.gpx", name: "Weekend.gpx" }],
  });

  const file = await createFileDevice().pickFile();

  expect([file.name, file.getSizeBytes(), await file.readBytes()]).toEqual([
    "Weekend.gpx",
    3,
    Uint8Array.of(1, 2, 3),
  ]);
  expect(File).toHaveBeenCalledWith("file:///cache/4f1c.gpx");
});

test("replaces the previous export and appends each chunk", async () => {
  await createFileDevice().shareGpxFile("Ride.gpx", ["<gpx>", "</gpx>"]);

  expect(mockDirectory.delete).toHaveBeenCalledTimes(1);
  expect(mockFile.write.mock.calls).toEqual([
    ["<gpx>", { append: true }],
    ["</gpx>", { append: true }],
  ]);
});

test("shares the file with the GPX type of each platform", async () => {
  await createFileDevice().shareGpxFile("Ride.gpx", []);

  expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, {
    mimeType: "application/gpx+xml",
    UTI: "com.topografix.gpx",
  });
});
