import { guidanceTargetSchema } from "@slipface/shared/guidance";
import { z } from "zod";
import { defineDocument } from "./documentRepository";

export const guidanceDocument = defineDocument(
  "guidance",
  z.object({ target: guidanceTargetSchema.nullable(), arrivedAtMs: z.number().nullable() }),
);
