// The script of the link page. The page shows the name and the coordinates without it.
import { enableCopyButton } from "./copyButton";
import { enableDirection } from "./direction";
import { getElement } from "./elements";
import { showGoogleMap } from "./googleMap";

const mapElement = getElement("map");
const { lat, lon, key } = mapElement.dataset;
const spot = { lat: Number(lat), lon: Number(lon) };

enableCopyButton();
// A browser without the Permissions API keeps the button, and a failed map keeps the illustration.
enableDirection(spot).catch(console.warn);
if (key) showGoogleMap(mapElement, spot, key).catch(console.warn);
