export const watch = {
  rideReceived: "Ride saved from your watch",
  viewRide: "View",
  campReceived: "Camp marked on your watch",
  unreadable: {
    title: "Can't read a file from your watch",
    malformed: "It's kept, and your watch will send it again.",
    unsupportedVersion: "It's kept. Update Slipface on this phone to open it.",
  },
} as const;
