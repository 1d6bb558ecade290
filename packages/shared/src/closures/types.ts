import type { LonLatPair } from "../geo";

export interface ClosureArea {
  id: string;
  name: string;
  kind: "wilderness" | "ohvClosure";
  /** Closed rings: the outer boundary, then any holes. */
  polygon: readonly (readonly LonLatPair[])[];
}

/** A line that is dangerous to ride across, such as a railway or a highway. */
export interface HazardLine {
  id: string;
  name: string;
  paths: readonly (readonly LonLatPair[])[];
}
