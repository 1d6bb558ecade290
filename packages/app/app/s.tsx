export { SharedSpotScreen as default } from "../src/screens/sharedSpot/SharedSpotScreen";
