export const waypoints = {
  defaultName: "Waypoint {{number}}",
  drop: "Waypoint",
  saved: "{{name}} saved",
} as const;
