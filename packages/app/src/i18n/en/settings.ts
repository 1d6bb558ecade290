export const settings = {
  title: "Settings",
  units: { title: "Units", imperial: "Miles, feet", metric: "Km, meters" },
  appearance: { title: "Appearance", system: "System", light: "Light", dark: "Dark" },
  alerts: "Alerts",
  vibration: { title: "Vibration", subtitle: "Closed areas, off track and arrival" },
  offTrack: {
    title: "Off-track distance",
    subtitle: "How far you can drift from a track you follow before an alert",
    decrease: "Decrease off-track distance",
    increase: "Increase off-track distance",
  },
  yourData: "Your data",
  exportAll: { title: "Export everything", subtitle: "Tracks and waypoints, as GPX" },
  information: "Information",
  version: "Slipface {{version}}",
  rules: {
    title: "Dune rules",
    signsTitle: "Posted signs govern",
    signsMessage: "This is a summary, and rules can change.",
    permit: { title: "Permit", text: "You need one from October 1 to April 15." },
    whip: {
      title: "Safety flag",
      text: "Every vehicle needs an 8 ft whip with a 6 by 12 inch red or orange flag.",
      metricText: "Every vehicle needs a 2.44 m whip with a 15.3 by 30.5 cm red or orange flag.",
    },
    speed: {
      title: "Speed limit",
      text: "15 mph within 50 ft of a camp, and within 500 ft of Highway 78, Gecko Road and Grays Well Road.",
      metricText:
        "24 km/h within 16 m of a camp, and within 153 m of Highway 78, Gecko Road and Grays Well Road.",
    },
    glass: { title: "No glass", text: "Glass containers are not allowed." },
    questions: "Questions",
    office: "BLM El Centro",
    officePhone: "760-337-4400",
  },
  about: {
    title: "About",
    subtitle: "Disclaimer and privacy",
    description: "A free offline map and ride tracker for the Imperial Sand Dunes.",
    disclaimer: "Disclaimer",
    privacy: "Privacy",
    privacyDevice:
      "No account, no ads, no tracking. Your location, camp, waypoints and tracks stay on this phone and your watch.",
    privacyWeather:
      "Weather is requested for one fixed point in the dunes, never for your position.",
    privacySharing: "A link you share holds a name and coordinates, and nothing else.",
  },
  credits: { title: "Map data", subtitle: "Dates and credits" },
} as const;
