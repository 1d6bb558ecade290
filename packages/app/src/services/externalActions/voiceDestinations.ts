import {
  findPlace,
  normalizeSearchText,
  PLACES,
  searchPlaces,
  type Place,
} from "@slipface/catalog";
import type { VoiceDestination } from "../surfaces/surfaceDevices";
import type { Services } from "../types";

const CAMP_ID = "camp";
const CAMP_SYNONYMS = ["my camp", "our camp", "the camp", "my campsite", "our campsite"];

export function listVoiceDestinations({ t }: Services): VoiceDestination[] {
  return [
    { id: CAMP_ID, title: t("camp.name"), synonyms: CAMP_SYNONYMS },
    ...PLACES.map(({ id, name, aliases }) => ({ id, title: name, synonyms: [...aliases] })),
  ];
}

/** An exact name outranks an exact alias, and either outranks a partial match. */
function listBestMatches(text: string): Place[] {
  const matches = searchPlaces(text);
  const nameMatches = matches.filter(({ name }) => normalizeSearchText(name) === text);
  if (nameMatches.length > 0) return nameMatches;

  const aliasMatches = matches.filter(({ aliases }) =>
    aliases.map(normalizeSearchText).includes(text),
  );
  return aliasMatches.length > 0 ? aliasMatches : matches;
}

/**
 * Resolves an id, which Siri sends, or a spoken name, which Google Assistant sends.
 * An ambiguous name has several results.
 */
export function matchVoiceDestinations(destination: string): (Place | "camp")[] {
  // Dictation can end the phrase with punctuation.
  const text = normalizeSearchText(destination).replace(/[.!?]$/, "");
  if (text === CAMP_ID || CAMP_SYNONYMS.includes(text)) return ["camp"];

  const place = findPlace(destination);
  if (place) return [place];

  const matches = listBestMatches(text);
  return matches.length > 0 ? matches : listBestMatches(text.replace(/^the /, ""));
}
