import { z } from "zod";
import { defineDocument } from "./documentRepository";

export const followProgressDocument = defineDocument("followProgress", z.object({}));
