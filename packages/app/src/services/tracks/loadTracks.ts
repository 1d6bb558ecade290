import { listTracks } from "../../db/trackRepository";
import type { Services } from "../types";

export function loadTracks({ database, stores }: Services): void {
  stores.tracks.setState({ tracks: listTracks(database) });
}
