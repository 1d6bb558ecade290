import { decodeHTMLStrict } from "entities";
import type { WaypointColor } from "../schemas";
import { parseColor, parseKmlColor } from "./colors";
import { parseCoordinates, parseTrackArrays, type KmlTrackArrays } from "./kmlGeometry";
import type { ElementHandler, XmlAttributes } from "./readXml";
import type { RawSegment, RawWaypoint, TrackFileBuilder } from "./TrackFileBuilder";
import { parseIsoTime } from "./values";

interface Placemark extends Omit<RawWaypoint, "position"> {
  positions: RawSegment;
  segments: RawSegment[];
}

function createTrackArrays(): KmlTrackArrays {
  return { coords: [], whens: [], valuesByName: new Map() };
}

/** A KML description may be HTML; a waypoint note is plain text. */
function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<(?:br\s*\/?|\/(?:p|div|tr|li))>/gi, "\n")
    .replace(/<\/?[a-z][^<>]*>/gi, "");
  return decodeHTMLStrict(text);
}

/** Reads each placemark's points as waypoints, and its lines as the segments of one track. */
export class KmlHandler implements ElementHandler {
  private readonly builder: TrackFileBuilder;
  private readonly colorsByStyleUrl = new Map<string, WaypointColor | null>();
  /** Maps a <StyleMap> to the first style that it lists. */
  private readonly styleUrlAliases = new Map<string, string>();
  private styleUrl = "";
  private dataName = "";
  private placemark: Placemark | null = null;
  private trackArrays = createTrackArrays();

  constructor(builder: TrackFileBuilder) {
    this.builder = builder;
  }

  openElement(name: string, _parentName: string, getAttributes: () => XmlAttributes): void {
    switch (name) {
      case "Placemark":
        this.placemark = {
          name: "",
          note: "",
          color: null,
          createdAt: null,
          positions: [],
          segments: [],
        };
        break;
      case "Track":
        this.trackArrays = createTrackArrays();
        break;
      case "Data":
        this.dataName = getAttributes().name ?? "";
        break;
      case "SimpleArrayData":
        this.dataName = getAttributes().name ?? "";
        this.trackArrays.valuesByName.set(this.dataName, []);
        break;
      case "Style":
      case "StyleMap":
        this.styleUrl = `#${getAttributes().id ?? ""}`;
        break;
      case "Polygon":
        this.builder.file.skippedPolygonCount += 1;
        break;
      case "NetworkLink":
        this.builder.hasNetworkLink = true;
        break;
    }
  }

  closeElement(name: string, parentName: string, text: string): void {
    const path = `${parentName}/${name}`;
    if (this.placemark === null) this.readStyleField(path, text);
    else if (name === "Placemark") this.finishPlacemark(this.placemark);
    else if (name === "Track") this.placemark.segments.push(parseTrackArrays(this.trackArrays));
    else this.readPlacemarkField(this.placemark, path, text);
  }

  private readStyleField(path: string, text: string): void {
    if (path === "IconStyle/color") {
      this.colorsByStyleUrl.set(this.styleUrl, parseKmlColor(text));
    } else if (path === "Pair/styleUrl" && !this.styleUrlAliases.has(this.styleUrl)) {
      this.styleUrlAliases.set(this.styleUrl, text.trim());
    }
  }

  private getStyleColor(styleUrl: string): WaypointColor | null {
    return this.colorsByStyleUrl.get(this.styleUrlAliases.get(styleUrl) ?? styleUrl) ?? null;
  }

  private readPlacemarkField(placemark: Placemark, path: string, text: string): void {
    switch (path) {
      case "Track/coord":
        this.trackArrays.coords.push(text);
        break;
      case "Track/when":
        this.trackArrays.whens.push(text);
        break;
      case "SimpleArrayData/value":
        this.trackArrays.valuesByName.get(this.dataName)?.push(text);
        break;
      case "LineString/coordinates":
        placemark.segments.push(parseCoordinates(text));
        break;
      case "Point/coordinates":
        placemark.positions.push(parseCoordinates(text)[0] ?? null);
        break;
      case "Placemark/name":
        placemark.name = text;
        break;
      case "Placemark/description":
        placemark.note = convertHtmlToText(text);
        break;
      case "TimeStamp/when":
        placemark.createdAt = parseIsoTime(text);
        break;
      case "Placemark/styleUrl":
        placemark.color ??= this.getStyleColor(text.trim());
        break;
      case "IconStyle/color":
        placemark.color = parseKmlColor(text);
        break;
      // onX keeps the note and the color in <ExtendedData>.
      case "Data/value":
        if (this.dataName === "notes") placemark.note ||= text;
        if (this.dataName === "color") placemark.color ??= parseColor(text);
        break;
    }
  }

  private finishPlacemark({ positions, segments, ...fields }: Placemark): void {
    for (const position of positions) this.builder.addWaypoint({ ...fields, position });
    this.builder.addTrack({ name: fields.name, segments, measurements: null });
    this.placemark = null;
  }
}
