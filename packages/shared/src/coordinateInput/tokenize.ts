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
const TOKEN_PATTERN = /([+-]?) ?(\d+(?:\.\d+)?) ?([°'"]?)|[a-z]+|\S/g;
const HEMISPHERE_PATTERN = /^(n(orth)?|s(outh)?|e(ast)?|w(est)?)$/;

/** Replaces what keyboards and word processors substitute, and drops labels and brackets. */
function normalizeText(text: string): string {
  const plainText = text
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[º˚*]|deg(rees)?/g, "°")
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(
      /\b(lat(itude)?|lon(g(itude)?)?|lng)\b\.?|[()[\]:=\u200b-\u200f\u202a-\u202e]|\.\s*$/g,
      " ",
    )
    .replace(/\s+/g, " ");
  // With hemisphere letters, a hyphen between digits separates minutes: "32-59-24 n".
  return /[nsew]/.test(plainText) ? plainText.replace(/(\d)-(?=\d)/g, "$1 ") : plainText;
}

export function tokenizeCoordinates(text: string): Token[] | CoordinateError {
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
