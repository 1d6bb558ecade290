export const sharing = {
  failed: "Sharing didn't open. Try again.",
  title: "Shared spot",
  saveWaypoint: "Save as waypoint",
  savedWaypoint: "Waypoint saved",
  setCamp: "Set as camp",
  isCamp: "Your camp",
  replaceCampMessage: "Camp moves to this spot. You can restore the old one from Your camp.",
  invalidTitle: "This link doesn't work",
  invalidMessage:
    "{{cause}} The link may have been cut off. Ask the sender to share the spot again.",
} as const;
