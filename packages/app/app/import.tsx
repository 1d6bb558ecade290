export { ImportScreen as default } from "../src/screens/tracks/import/ImportScreen";
