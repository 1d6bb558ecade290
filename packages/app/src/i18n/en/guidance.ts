export const guidance = {
  title: "Guidance",
  straightLineTo: "Straight line to",
  arrived: "You have arrived",
  approximate: "Approximate position",
  foregroundOnly: "Keep Slipface open: guidance can't run while the phone is locked.",
  open: "Open guidance to {{name}}, {{offset}}",
  stop: "Stop guidance",
  arrow: "Arrow pointing to {{hour}} o'clock",
  arrowNorthUp: "Arrow pointing {{direction}}, north is up",
  heading: {
    course: "GPS heading",
    compass: "Compass heading",
    lastCourse: "Last heading; move to update",
    none: "No heading; north is up",
  },
  emptyTitle: "No guidance running",
  emptyMessage: "Pick your camp, a place or a waypoint, then tap Go.",
} as const;
