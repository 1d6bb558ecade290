import { camp } from "./camp";
import { closures } from "./closures";
import { common } from "./common";
import { errors } from "./errors";
import { firstLaunch } from "./firstLaunch";
import { following } from "./following";
import { guidance } from "./guidance";
import { location } from "./location";
import { map } from "./map";
import { places } from "./places";
import { recording } from "./recording";
import { settings } from "./settings";
import { sharing } from "./sharing";
import { surfaces } from "./surfaces";
import { tracks } from "./tracks";
import { units } from "./units";
import { watch } from "./watch";
import { waypoints } from "./waypoints";
import { weather } from "./weather";
import { whereAmI } from "./whereAmI";

export const en = {
  camp,
  closures,
  common,
  errors,
  firstLaunch,
  following,
  guidance,
  location,
  map,
  places,
  recording,
  settings,
  sharing,
  surfaces,
  tracks,
  units,
  watch,
  waypoints,
  weather,
  whereAmI,
} as const;
