export { WhereAmIScreen as default } from "../src/screens/whereAmI/WhereAmIScreen";
