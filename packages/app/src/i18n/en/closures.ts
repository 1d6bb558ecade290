export const closures = {
  inside: "You are in a closed area",
  lastFixInside: "Last fix was in a closed area",
  caption: "Closed to vehicles",
  borderCaption: "Do not cross the border",
  crossing: "This line crosses a closed area",
  destinationInside: "This spot is inside a closed area",
  destinationMessage: "Do not ride into {{names}}. Stop at the boundary.",
  showDirection: "Show the direction",
  hazardCrossing: "Crosses {{names}}",
} as const;
