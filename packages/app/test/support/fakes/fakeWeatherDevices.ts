/** `previous` is the fake from before a relaunch; carry over what the phone would keep. */
export function createFakeWeatherDevices(previous) {
  return { ...previous };
}
