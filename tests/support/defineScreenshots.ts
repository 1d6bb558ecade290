import { test } from "./appFixture";

const PORTRAIT = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const NIGHT = "2027-01-10T03:00:00Z";

const STATE_VARIANTS = {
  light: PORTRAIT,
  dark: { ...PORTRAIT, colorScheme: "dark", simulatorDefaults: { time: NIGHT } },
};

const SCREEN_VARIANTS = {
  ...STATE_VARIANTS,
  narrow: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  "large-text": { ...PORTRAIT, simulatorDefaults: { fontScale: 2 } },
};

/** Tiles, pictures and camera animations give no common signal when they finish. */
const SETTLE_DELAY_MS = 900;

/** Waits until an idle page has finished its requests and started no new one for SETTLE_DELAY_MS. */
function trackRequests(page) {
  const counts = { started: 0, ended: 0 };
  page.on("request", () => (counts.started += 1));
  page.on("requestfinished", () => (counts.ended += 1));
  page.on("requestfailed", () => (counts.ended += 1));

  return async function waitUntilSettled() {
    let endedCount;
    do {
      await page.evaluate(
        () =>
          new Promise((resolve) =>
            globalThis.requestIdleCallback(() => resolve(), { timeout: 3000 }),
          ),
      );
      endedCount = counts.ended;
      await page.waitForTimeout(SETTLE_DELAY_MS);
    } while (counts.started > endedCount);
  };
}

function defineCaptures(variants, name, arrangeState) {
  for (const [variantName, { insets, ...options }] of Object.entries(variants)) {
    test.describe(() => {
      test.use({ deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2), ...options });
      test(`${variantName}/${name}`, async ({ app, page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        const waitUntilSettled = trackRequests(page);
        await arrangeState(app);
        await waitUntilSettled();
        await page.screenshot({
          path: `screenshots/${variantName}/${name}.png`,
          style: '[aria-label="Open simulator"] { display: none !important }',
        });
      });
    });
  }
}

/** Captures a screen's main state on a phone in light and dark, at 320 pt, in landscape, on a tablet and at 200% text. */
export function defineScreen(name, arrangeState) {
  defineCaptures(SCREEN_VARIANTS, name, arrangeState);
}

/** Captures a further state on a phone, in light and dark. */
export function defineState(name, arrangeState) {
  defineCaptures(STATE_VARIANTS, name, arrangeState);
}
