export const firstLaunch = {
  tagline: "The Glamis dunes, with no signal",
  disclaimerTitle: "Before you ride",
  reference: "Slipface is a reference tool, not a navigation or emergency system.",
  signs: "Follow posted signs and stakes. They govern, whatever the map shows.",
  terrain: "Dunes move, and a straight line is not a safe route. Ride what you see.",
  affiliation: "Not affiliated with the Bureau of Land Management.",
  accept: "Accept",
  locationTitle: "Find your way back",
  locationCamp: "Your location marks camp and points the arrow back to it.",
  locationClosures: "It lets Slipface warn you when you ride into a closed area.",
  locationPrivacy: "It stays on this phone. No account, no tracking.",
  continue: "Continue",
  refusedTitle: "Riding without location",
  refusedWorks: "The map, closures and places still work.",
  refusedNeeds:
    "Mark Camp, guidance and recording need precise location. You can turn it on any time.",
} as const;
