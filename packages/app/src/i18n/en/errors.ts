export const errors = {
  writeTitle: "Couldn't save",
  writeMessage: "Storage may be full. Free up space; what was saved before is safe.",
  crashTitle: "Something went wrong",
  crashMessage: "Your camp, waypoints and tracks are still on this phone.",
  dialerUnavailable: "No call was started. The number is {{phoneNumber}}.",
  retry: "Retry",
  notFoundTitle: "Nothing here",
  notFoundMessage: "This link doesn't lead to anything in Slipface.",
} as const;
