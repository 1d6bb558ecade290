export { TracksScreen as default } from "../../src/screens/tracks/TracksScreen";
