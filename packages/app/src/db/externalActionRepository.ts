import { z } from "zod";
import { defineDocument } from "./documentRepository";

export const linkTokenDocument = defineDocument("linkToken", z.string());

export const handledRequestsDocument = defineDocument(
  "handledActionRequests",
  z.array(z.object({ id: z.string(), name: z.string(), createdAtMs: z.number() })),
);
