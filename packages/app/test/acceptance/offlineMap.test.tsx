import { CLOSURES, PLACES } from "@slipface/catalog";
import { screen } from "@testing-library/react-native";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

test("check 1: a fresh install with no signal shows the closures and pins, and no error", async () => {
  const phone = await createTestPhone({ access: "undetermined", settings: {} });
  const app = await renderApp(phone);

  await app.pressButton("Accept");
  await app.pressButton("Continue");

  expect(getMapProps().closures).toBe(CLOSURES);
  expect(getMapProps().pins).toHaveLength(PLACES.length);
  expect(screen.queryByRole("alert")).toBeNull();
});
