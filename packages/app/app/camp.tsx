export { CampScreen as default } from "../src/screens/camp/CampScreen";
