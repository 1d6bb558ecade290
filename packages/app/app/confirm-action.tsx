export { ConfirmActionScreen as default } from "../src/screens/confirmAction/ConfirmActionScreen";
