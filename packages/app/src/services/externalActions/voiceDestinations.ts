import { findPlace, PLACES, searchPlaces, type Place } from "@slipface/catalog";
import type { VoiceDestination } from "../surfaces/surfaceDevices";
import type { Services } from "../types";

const CAMP_ID = "camp";
const CAMP_SYNONYMS = ["my camp", "our camp", "the camp"];

export function listVoiceDestinations({ t }: Services): VoiceDestination[] {
  return [
    { id: CAMP_ID, title: t("camp.name"), synonyms: CAMP_SYNONYMS },
    ...PLACES.map(({ id, name, aliases }) => ({ id, title: name, synonyms: [...aliases] })),
  ];
}

/** Resolves an id, which Siri sends, or a spoken name, which Google Assistant sends. */
export function findVoiceDestination(destination: string): Place | "camp" | undefined {
  const text = destination.toLowerCase();
  if (text === CAMP_ID || CAMP_SYNONYMS.includes(text)) return "camp";
  return (
    findPlace(destination) ?? searchPlaces(text)[0] ?? searchPlaces(text.replace(/^the /, ""))[0]
  );
}
