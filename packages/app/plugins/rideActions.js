/** The actions that Android offers as a launcher shortcut and a Quick Settings tile. */
const BUTTON_ACTIONS = [
  { name: "mark-camp", label: "Mark Camp", icon: "camp", tileClassName: "MarkCampTileService" },
  {
    name: "drop-waypoint",
    label: "Waypoint",
    icon: "waypoint",
    tileClassName: "DropWaypointTileService",
  },
  { name: "record-ride", label: "Record", icon: "record", tileClassName: "RecordRideTileService" },
];

/** What follows "Hey Google, open Slipface and". */
const VOICE_ACTIONS = [
  { name: "mark-camp", queryPatterns: ["mark camp", "mark my camp"], parameterNames: [] },
  { name: "drop-waypoint", queryPatterns: ["drop a waypoint"], parameterNames: [] },
  { name: "record-ride", queryPatterns: ["record a ride", "start recording"], parameterNames: [] },
  {
    name: "navigate",
    queryPatterns: ["navigate to $destination", "take me to $destination"],
    parameterNames: ["destination"],
  },
];

module.exports = { BUTTON_ACTIONS, VOICE_ACTIONS };
