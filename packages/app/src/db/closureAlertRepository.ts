import { closureAlertStateSchema } from "@slipface/shared/closures";
import { defineDocument } from "./documentRepository";

export const closureAlertDocument = defineDocument("closureAlerts", closureAlertStateSchema);
