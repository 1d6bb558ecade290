export const surfaces = {
  guidance: {
    channel: "Guidance",
    straightLine: "Straight line",
    alongTrack: "Along the track",
    northUp: "{{caption}} · North is up",
    lastFix: "No GPS since {{time}}",
    offTrack: "Off track · {{offset}} to rejoin",
  },
  widgets: {
    markCamp: "Mark camp",
    noDistance: "Tap to update",
    noForecast: "Open with signal",
    openApp: "Open Slipface",
    sunset: "Sunset {{time}}",
    ageSuffix: " ago",
  },
  actions: {
    expired: "That shortcut timed out, so nothing was done. Try it again.",
    alreadyRecording: "Already recording",
    unsavedRide: "Your last ride isn't saved yet",
    unknownPlace: "No place called “{{name}}”",
    ambiguousPlace: "More than one place matches “{{name}}”. Pick one.",
  },
  confirm: {
    message: "A link or shortcut asked for this. Nothing happens unless you say so.",
    markCamp: "Mark camp here?",
    replaceMessage: "A link or shortcut asked to move your camp to where you are now.",
    dropWaypoint: "Drop a waypoint here?",
    dropWaypointLabel: "Drop Waypoint",
    recordRide: "Record a ride?",
    navigate: "Go to {{name}}?",
  },
} as const;
