export { TrackDetailScreen as default } from "../../src/screens/trackDetail/TrackDetailScreen";
