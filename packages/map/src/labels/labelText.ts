import type { Size } from "../camera/projection";

export const LABEL_FONT_SIZE = 13;
export const LABEL_LINE_HEIGHT = 16;
const MAX_LINE_WIDTH = 150;

/** Barlow Bold's advance widths in ems, rounded up for each class of character. */
const CHARACTER_WIDTHS: readonly [pattern: RegExp, widthEm: number][] = [
  [/[ijlI.,:;'’! ]/, 0.28],
  [/[frt1()-]/, 0.41],
  [/[mwMW]/, 0.88],
  [/[a-z]/, 0.57],
  [/[ -ɏ]/, 0.66],
];
/** Emoji and other scripts come from a system font. */
const FALLBACK_WIDTH_EM = 1.3;

/** Estimates a width in points, because native text cannot be measured before it is drawn. */
function estimateTextWidth(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH_EM;
  }
  return Math.ceil(widthEm * LABEL_FONT_SIZE);
}

function wrapText(text: string): string[] {
  const lines: string[] = [];
  let line = "";
  for (const word of text.trim().split(/\s+/)) {
    const longerLine = line ? `${line} ${word}` : word;
    if (line && estimateTextWidth(longerLine) > MAX_LINE_WIDTH) {
      lines.push(line);
      line = word;
    } else {
      line = longerLine;
    }
  }
  return [...lines, line];
}

export interface LabelText extends Size {
  lines: readonly string[];
}

/** Wraps each paragraph at spaces and measures the result. */
export function createLabelText(...paragraphs: string[]): LabelText {
  const lines = paragraphs.flatMap(wrapText);
  return {
    lines,
    width: Math.max(...lines.map(estimateTextWidth)),
    height: lines.length * LABEL_LINE_HEIGHT,
  };
}
