import type { Place } from "@slipface/catalog";
import { useMemo, type ReactNode } from "react";
import { DuneMap } from "../../components/map/DuneMap";
import { RIDING_ZOOM, useMapCamera } from "../../components/map/useMapCamera";
import { emphasizePin, useMapPins } from "../../components/map/useMapPins";
import { usePlacePosition } from "../../components/places/usePlacePosition";

/** The map beside the detail on a wide screen. */
export function PlaceMap({ place }: { place: Place }): ReactNode {
  const camera = useMapCamera({ center: usePlacePosition(place), zoom: RIDING_ZOOM });
  const allPins = useMapPins();
  const pins = useMemo(() => emphasizePin(allPins, `/place/${place.id}`), [allPins, place.id]);
  return <DuneMap camera={camera} pins={pins} />;
}
