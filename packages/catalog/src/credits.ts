import type { DataCredit } from "./types";

export const DATA_CREDITS: readonly DataCredit[] = [
  {
    subject: "Terrain and elevations",
    credit:
      "Map services and data available from U.S. Geological Survey, National Geospatial Program. Public domain. Dunes move, so expect today's crests east of where the map draws them.",
    date: "Probably surveyed before 2017",
  },
  {
    subject: "Sand and ground color",
    credit: "NASA JPL ECOSTRESS STARS. Contains modified Copernicus Sentinel data.",
    date: "October 2026",
  },
  {
    subject: "Milk-vetch closures",
    credit:
      "U.S. Fish and Wildlife Service habitat boundaries, 50 CFR 17.96. Public domain. Posted stakes may differ, and they govern.",
    date: "February 2008",
  },
  {
    subject: "Wilderness boundaries",
    credit: "Wilderness Connect. Public domain.",
    date: "October 2026",
  },
  {
    subject: "Military ranges",
    credit: "U.S. Census Bureau and Bureau of Land Management. Public domain.",
    date: "2024 to 2026",
  },
  {
    subject: "Roads and the border",
    credit: "U.S. Census Bureau. Public domain.",
    date: "2025 to 2026",
  },
  {
    subject: "Railroad",
    credit: "California Department of Transportation, California Rail Network.",
    date: "Undated",
  },
  {
    subject: "Places",
    credit:
      "Bureau of Land Management, Recreation.gov and U.S. Geological Survey (public domain); © OpenStreetMap contributors (Open Database License, ODbL); Overture Maps Foundation; and the sources listed with each place. No position was checked on the ground.",
    date: "2013 to 2026",
  },
];
