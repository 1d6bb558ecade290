export { EnterCoordinatesScreen as default } from "../src/screens/waypoints/EnterCoordinatesScreen";
