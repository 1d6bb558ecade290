export const closures = {
  inside: "You are in a closed area",
  caption: "Closed to vehicles",
  crossing: "This line crosses a closed area",
  destinationInside: "This spot is inside a closed area",
  destinationMessage: "{{names}} is closed to vehicles. Do not ride past the boundary.",
  showDirection: "Show the direction",
  hazardCrossing: "Crosses {{names}}",
} as const;
