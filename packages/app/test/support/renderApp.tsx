import { act, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";
import { Dimensions } from "react-native";
import { AppRoot } from "../../src/AppRoot";
import { FakeMapView } from "./fakes/FakeMapView";

const ROUTE_DIRECTORY = path.join(__dirname, "../../app");
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Returns the props of the map on the visible screen. */
export function getMapProps() {
  return screen.getByTestId("map").props.mapProps;
}

/** Mounts the real route tree on `phone`. The returned helpers wrap the phone's in `act`. */
export async function renderApp(phone, { initialUrl = "/", window = {} } = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  const dependenciesPromise = Promise.resolve({ services: phone.services, MapView: FakeMapView });
  const view = await renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppRoot dependenciesPromise={dependenciesPromise}>{children}</AppRoot>
    ),
  });
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  return {
    user,
    getPathname: view.getPathname,
    pressButton: async (name) => user.press(await screen.findByRole("button", { name })),
    pressTab: (name) => user.press(screen.getByRole("tab", { name })),
    pressPin: (label) =>
      act(() => getMapProps().onPinPress(getMapProps().pins.find((pin) => pin.label === label).id)),
    deliverFix: (overrides) => act(() => phone.deliverFix(overrides)),
    deliverFixes: (fixes) => act(() => phone.deliverFixes(fixes)),
    advanceTime: (durationMs) => act(async () => phone.devices.clock.advanceTime(durationMs)),
    setIsActive: (isActive) => act(async () => phone.devices.lifecycle.setIsActive(isActive)),
    emitCompass: (reading) =>
      act(() =>
        phone.devices.compass.emitEvent({
          isCalibrated: true,
          fieldStrengthUt: 46,
          screenRotationDeg: 0,
          ...reading,
        }),
      ),

    /** Kills the app and opens it again. Use the returned app from then on. */
    async relaunchApp(options) {
      await view.unmount();
      await phone.restartProcess();
      return renderApp(phone, options);
    },
  };
}
