/** The straight line from here to the sample camp crosses a closure, the railroad and a highway. */
export const NORTH_OF_WILDERNESS = { lat: 33.045, lon: -115.115 };
