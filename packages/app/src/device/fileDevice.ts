import type { FileDevice } from "../services/tracks/fileDevice";

export function createFileDevice(): FileDevice {
  return {};
}
