export const recording = {
  start: "Start Recording",
  pause: "Pause",
  resume: "Resume",
  discard: "Discard",
  continue: "Continue",
  backToStart: "Back To Start",
  speed: "Speed",
  status: { recording: "Recording", paused: "Paused", signalLost: "No GPS" },
  idle: {
    title: "Record a ride",
    message: "It keeps going with the phone locked, and can lead you back.",
    recentRides_one: "Last ride",
    recentRides_other: "Recent rides",
  },
  signalLost: {
    title: "No GPS, so nothing is being recorded",
    message: "Give the phone a clear view of the sky.",
    notificationTitle: "Your ride isn't being recorded",
    notificationBody: "GPS has stopped. The ride so far is safe; open Slipface to keep it going.",
  },
  backgroundLocation: {
    title: "Keep your whole ride",
    message:
      "Recording has started. If you allow location all the time, it can carry on even after your phone closes Slipface. Your position stays on this phone.",
  },
  startRefused: {
    title: "Recording didn't start",
    message:
      "Your phone wouldn't let Slipface use GPS in the background. Keep Slipface open and try again, or check its location and battery settings.",
  },
  notificationsDenied: {
    title: "Notifications are off",
    message: "Turn them on for alerts while locked.",
  },
  save: {
    title: "Save ride",
    saved: "Ride saved",
    emptyTitle: "Nothing to save yet",
    emptyMessage: "A ride begins once you move with a good GPS fix.",
  },
  discardDialog: {
    title: "Discard this ride?",
    message: "Its {{distance}} track will be deleted. This can't be undone.",
    confirm: "Discard ride",
  },
  recovery: {
    title: "Your ride was recovered",
    message: "Recording was cut off on {{date}} at {{time}}. Everything up to then is safe.",
  },
} as const;
