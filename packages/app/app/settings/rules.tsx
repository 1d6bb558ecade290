export { RulesScreen as default } from "../../src/screens/settings/RulesScreen";
