import which from "which";

const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

/** Returns Playwright's options for launching the installed Chromium. */
export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("chromium is not on PATH; install it or set CHROMIUM_PATH");
  // Without a GPU, plain software drawing is much cheaper than Chromium's emulated one.
  return { executablePath, args: ["--disable-gpu", "--disable-software-rasterizer"] };
}
