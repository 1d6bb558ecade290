import { decodeColor } from "./color";
import type { Lighting } from "./types";

// Azimuths that a low sun has at this latitude in the course of a year.
const EAST_AZIMUTHS_DEG = [70, 85, 100, 112, 125];
const WEST_AZIMUTHS_DEG = [235, 248, 260, 275, 290];

export const SUNRISE: Lighting = {
  sunAzimuthsDeg: EAST_AZIMUTHS_DEG,
  sunAltitudeDeg: 8,
  sunColor: decodeColor(210, 174, 136),
  ambientColor: decodeColor(114, 104, 150),
  zenithColor: decodeColor(86, 112, 176),
  lowerSkyColor: decodeColor(196, 178, 206),
  horizonColor: decodeColor(255, 208, 186),
  hazeColor: decodeColor(176, 164, 196),
  cloudColor: decodeColor(255, 200, 190),
};

export const MORNING: Lighting = {
  sunAzimuthsDeg: EAST_AZIMUTHS_DEG,
  sunAltitudeDeg: 11,
  sunColor: decodeColor(208, 190, 160),
  ambientColor: decodeColor(126, 108, 126),
  zenithColor: decodeColor(44, 108, 188),
  lowerSkyColor: decodeColor(132, 180, 224),
  horizonColor: decodeColor(222, 228, 230),
  hazeColor: decodeColor(164, 182, 210),
  cloudColor: decodeColor(255, 255, 255),
};

export const AFTERNOON: Lighting = {
  sunAzimuthsDeg: WEST_AZIMUTHS_DEG,
  sunAltitudeDeg: 10,
  sunColor: decodeColor(202, 172, 128),
  ambientColor: decodeColor(124, 102, 116),
  zenithColor: decodeColor(50, 112, 168),
  lowerSkyColor: decodeColor(150, 188, 204),
  horizonColor: decodeColor(250, 228, 190),
  hazeColor: decodeColor(176, 172, 186),
  cloudColor: decodeColor(255, 240, 216),
};

export const SUNSET: Lighting = {
  sunAzimuthsDeg: WEST_AZIMUTHS_DEG,
  sunAltitudeDeg: 8,
  sunColor: decodeColor(198, 150, 96),
  ambientColor: decodeColor(122, 92, 116),
  zenithColor: decodeColor(52, 84, 142),
  lowerSkyColor: decodeColor(184, 156, 168),
  horizonColor: decodeColor(270, 200, 146),
  hazeColor: decodeColor(168, 130, 152),
  cloudColor: decodeColor(255, 170, 124),
};
