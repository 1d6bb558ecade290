export function createFakeFileDevice() {
  return {};
}
