export const watch = {
  rideReceived: "Ride saved from your watch",
  viewRide: "View",
  campReceived: "Camp marked on your watch",
  unreadable: {
    title: "Can't read a file from your watch",
    malformed: "It's kept. Open the watch app later to resend it.",
    unsupportedVersion: "It's kept. Update Slipface on this phone to open it.",
  },
} as const;
