import {
  DARK_COLORS,
  LIGHT_COLORS,
  PIN_COLORS,
  TONES,
  WAYPOINT_PIN_COLORS,
} from "../../src/theme/colors";

/** Relative luminance, as defined in WCAG 2.2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...listPairs(
    ["mutedText", "primary", "danger", "warningText", "rider"],
    ["page", "card", "mutedSurface"],
  ),
];
const READOUT_PAIRS = listPairs(["text", "mutedText"], ["page", "card"]);

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("in the %s theme", (_themeName, colors) => {
  test.each(TEXT_PAIRS)("$foreground on $background has 4.5:1", ({ foreground, background }) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(READOUT_PAIRS)(
    "a readout in $foreground on $background has 7:1",
    ({ foreground, background }) => {
      expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(7);
    },
  );
});

const { icon: iconColor, ...pinColors } = PIN_COLORS;

test.each([...Object.entries(pinColors), ...Object.entries(WAYPOINT_PIN_COLORS)])(
  "the icon on the %s pin has 3:1",
  (_pinName, pinColor) => {
    expect(computeContrast(iconColor, pinColor)).toBeGreaterThanOrEqual(3);
  },
);
