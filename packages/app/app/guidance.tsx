export { GuidanceScreen as default } from "../src/screens/guidance/GuidanceScreen";
