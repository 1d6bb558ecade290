import type { CoordinateError } from "./types";

export interface NumberToken {
  kind: "number";
  magnitude: number;
  sign: string;
  hasFraction: boolean;
  /** 0, 1 or 2 if the number carries a degree, minute or second symbol; otherwise -1. */
  unitIndex: number;
}

export type Token = NumberToken | { kind: "hemisphere"; letter: string } | { kind: "separator" };

const UNIT_SYMBOLS = ["°", "'", '"'];
const TOKEN_PATTERN = /([+-]?) ?(\d+(?:\.\d+)?) ?([°'"]?)|[a-z]+|\S/gu;
const HEMISPHERE_PATTERN = /^(n(orth)?|s(outh)?|e(ast)?|w(est)?)$/;

/** Applied in order to lower-case text. */
const REPLACEMENTS: readonly [pattern: RegExp, replacement: string][] = [
  // Words and substitutes for the minus sign and the unit symbols.
  [/[\u2010-\u2015\u2212]/g, "-"],
  [/[º˚*]|deg(rees)?/g, "°"],
  [/[‘’′´`]|min(utes)?\b/g, "'"],
  [/[“”″]|''|sec(onds)?\b/g, '"'],
  // Labels, brackets, invisible characters and the punctuation of a sentence.
  [/\b(gps|lat(itude)?|lon(g(itude)?)?|lng)\b\.?/g, " "],
  [/[()[\]:=\u200b-\u200f\u202a-\u202e]|\.\s*$/g, " "],
  [/^\s*"(.*)"\s*$/, "$1"],
  [/([nsew])\./g, "$1 "],
  [/\s+/g, " "],
];

function normalizeText(text: string): string {
  const plainText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
  // With an E or W, a hyphen between digits is no minus sign: "32-59-24 n 115-04-12 w".
  return /[ew]/.test(plainText) ? plainText.replace(/(\d)-(?=\d)/g, "$1 ") : plainText;
}

export function tokenizeCoordinates(text: string): Token[] | CoordinateError {
  // "32.59.24" can mean 59.24 minutes, or 59 minutes and 24 seconds.
  if (/\d\.\d+\.\d/.test(text)) return { cause: "ambiguousPoints" };

  const tokens: Token[] = [];
  for (const [match, sign = "", digits, unit = ""] of normalizeText(text).matchAll(TOKEN_PATTERN)) {
    if (digits !== undefined) {
      tokens.push({
        kind: "number",
        magnitude: Number(digits),
        sign,
        hasFraction: digits.includes("."),
        unitIndex: UNIT_SYMBOLS.indexOf(unit),
      });
    } else if (HEMISPHERE_PATTERN.test(match)) {
      tokens.push({ kind: "hemisphere", letter: match.charAt(0) });
    } else if (",;/".includes(match)) {
      tokens.push({ kind: "separator" });
    } else {
      return { cause: "unexpectedText", text: match };
    }
  }
  return tokens;
}
