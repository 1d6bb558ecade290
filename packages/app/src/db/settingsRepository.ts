import { settingsSchema } from "@slipface/shared/schemas";
import { defineDocument } from "./documentRepository";

export const settingsDocument = defineDocument("settings", settingsSchema);
