import { CLOSURES } from "@slipface/catalog";
import {
  reduceClosureAlerts,
  removeExpiredVisits,
  type ClosureArea,
} from "@slipface/shared/closures";
import type { LocationFix } from "@slipface/shared/location";
import { closureAlertDocument } from "../../db/closureAlertRepository";
import type { ClosureState } from "../../stores/closureStore";
import type { FixUpdate } from "../location/fixUpdate";
import type { Services } from "../types";
import { AREA_INDEX, joinFeatureNames } from "./areaIndex";

export function loadClosureAlerts({ database, devices, stores }: Services): void {
  const storedVisits = closureAlertDocument.read(database) ?? {};
  stores.closures.setState({ visits: removeExpiredVisits(storedVisits, devices.clock.getNowMs()) });
}

/** Returns the names of the closures that the rider is inside, or null if there are none. */
export function selectEnteredClosureNames({ visits }: ClosureState): string | null {
  const closures = CLOSURES.filter(({ id }) => visits[id]?.isInside);
  return closures.length > 0 ? joinFeatureNames(closures) : null;
}

export function prepareClosureUpdate(
  { stores, t }: Services,
  fixes: readonly LocationFix[],
): FixUpdate | null {
  const previousVisits = stores.closures.getState().visits;
  let visits = previousVisits;
  const enteredClosures: ClosureArea[] = [];
  for (const fix of fixes) {
    const { state, events } = reduceClosureAlerts(AREA_INDEX, visits, fix);
    visits = state;
    enteredClosures.push(...events.map(({ closure }) => closure));
  }
  if (Object.keys(visits).length === 0 && Object.keys(previousVisits).length === 0) return null;

  const update: FixUpdate = {
    writeChanges: (transaction) => closureAlertDocument.write(transaction, visits),
    updateStores: () => stores.closures.setState({ visits }),
  };
  if (enteredClosures.length === 0) return update;
  return {
    ...update,
    alerts: [
      { id: "closure", title: t("closures.inside"), body: joinFeatureNames(enteredClosures) },
    ],
  };
}
