export const location = {
  waiting: "Waiting for GPS",
  off: "No location",
  accuracy: "±{{accuracy}}",
  gpsAccuracy: "GPS ±{{accuracy}}",
  spokenAccuracy: "GPS accurate to {{accuracy}}",
  stale: "Last fix {{age}}",
  service: {
    title: "Slipface is using GPS",
    body: "For your ride and guidance. Your position stays on this phone.",
  },
  channels: { vibrating: "Ride alerts", silent: "Ride alerts without vibration" },
  access: {
    undetermined: {
      title: "Location is not on yet",
      message: "Slipface needs it to mark camp, guide you and record rides.",
      action: "Allow location",
    },
    denied: {
      title: "Location is not allowed",
      message: "Allow it in Settings to mark camp, get guidance and record rides.",
      action: "Open Settings",
    },
    approximate: {
      title: "Location is only approximate",
      message: "It can be a mile off. Turn on Precise Location in Settings.",
      action: "Open Settings",
    },
    disabled: {
      title: "Location is switched off",
      message: "Switch it on in Settings. GPS works without signal, even in airplane mode.",
      action: "Open Settings",
    },
  },
  request: {
    title: "Waiting for a good fix",
    noFix: "Stay where you are, with a clear view of the sky.",
    weakFix:
      "GPS has you within {{accuracy}} ({{age}}). Stay where you are, with a clear view of the sky.",
    accept: "Use this position (±{{accuracy}})",
    timedOut: "No good GPS fix, so nothing was marked",
  },
} as const;
