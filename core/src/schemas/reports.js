import * as z from "zod";
import { REPORT_SPANS } from "../reports.js";

export const reportQuery = z.object({
  days: z.coerce
    .number()
    .pipe(z.literal(REPORT_SPANS, `Choose ${REPORT_SPANS.join(", ")} days.`))
    .default(REPORT_SPANS[0]),
});
