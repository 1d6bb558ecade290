import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFileDevice } from "../../src/device/fileDevice";

const mockFile = {
  uri: "file:///cache/exports/Ride.gpx",
  size: 3,
  bytes: async () => Uint8Array.of(1, 2, 3),
  create: jest.fn(),
  write: jest.fn(),
};
const mockInboxCopy = { delete: jest.fn() };
const mockDirectory = { exists: true, delete: jest.fn(), list: () => [mockInboxCopy] };

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///Documents" },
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

test("deletes the Inbox copy of an opened file after reading it", async () => {
  mockInboxCopy.delete.mockClear();

  await createFileDevice().getFile("file:///Documents/Inbox/Weekend.gpx").readBytes();

  expect(Directory).toHaveBeenLastCalledWith("file:///Documents", "Inbox");
  expect(mockInboxCopy.delete).toHaveBeenCalledTimes(1);
});

test("reads an opened file whose Inbox copy cannot be deleted", async () => {
  mockInboxCopy.delete.mockImplementationOnce(() => {
    throw new Error("permission denied");
  });

  const bytes = await createFileDevice().getFile("file:///Documents/Inbox/Weekend.gpx").readBytes();

  expect(bytes).toEqual(Uint8Array.of(1, 2, 3));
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
