/** Open dunes southwest of Oldsmobile Hill, more than 2 km from any closure. */
export const OPEN_DUNES = { lat: 32.95, lon: -115.105 };

/** Well inside the North Algodones Dunes Wilderness. */
export const INSIDE_WILDERNESS = { lat: 33.02, lon: -115.15 };

/** Saturday, January 9, 2027, 10:00 AM at the dunes. */
export const START_TIME_MS = Date.parse("2027-01-09T18:00:00Z");
