export { ErrorScreen as ErrorBoundary } from "../src/screens/errors/ErrorScreen";
export { RootLayout as default } from "../src/screens/layouts/RootLayout";

// A screen that is opened by a link gets the tabs below it, so Back leads to the map.
export const unstable_settings = { anchor: "(tabs)" };
