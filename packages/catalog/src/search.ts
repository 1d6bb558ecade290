import { PLACES } from "./places";
import { sortByName } from "./sorting";
import type { Place } from "./types";

/** Ranks a match on an alias just below an equal match on a name. */
const ALIAS_PENALTY = 0.5;

/** Returns `text` in lower case, without accents or apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`´]/g, "");
}

function tokenizeText(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z]+|\d+/g) ?? [];
}

/** Scores `name` from 0 (no match) to 4 (equal). Tokens are joined so that spacing is ignored. */
function scoreName(name: string, queryTokens: readonly string[]): number {
  const nameTokens = tokenizeText(name);
  const joinedName = nameTokens.join("");
  const joinedQuery = queryTokens.join("");
  if (joinedName === joinedQuery) return 4;
  if (joinedName.startsWith(joinedQuery)) return 3;
  const hasEveryToken = queryTokens.every((queryToken) =>
    nameTokens.some((nameToken) => nameToken.startsWith(queryToken)),
  );
  if (hasEveryToken) return 2;
  return joinedName.includes(joinedQuery) ? 1 : 0;
}

function scorePlace(place: Place, queryTokens: readonly string[]): number {
  const aliasScores = place.aliases.map((alias) => scoreName(alias, queryTokens) - ALIAS_PENALTY);
  return Math.max(scoreName(place.name, queryTokens), ...aliasScores);
}

/**
 * Returns the places whose name or alias matches `query`, best match first and then by name.
 * Case, accents, punctuation and spacing are ignored. A query with no letter or digit matches nothing.
 */
export function searchPlaces(query: string): Place[] {
  const queryTokens = tokenizeText(query);
  if (queryTokens.length === 0) return [];
  return sortByName(PLACES)
    .map((place) => ({ place, score: scorePlace(place, queryTokens) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
}
