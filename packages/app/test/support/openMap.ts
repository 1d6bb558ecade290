import { saveCamp } from "../../src/services/camp/campService";
import { renderApp } from "./renderApp";
import { createTestPhone } from "./testPhone";

/** Opens the Map tab with one fix. The last of `camps` is the current camp. */
export async function openMap({ camps = [], window, ...phoneOptions } = {}) {
  const phone = await createTestPhone(phoneOptions);
  for (const position of camps)
    saveCamp(phone.services, { ...position, markedAt: "2027-01-09T15:00:00.000Z" });
  await phone.deliverFix();
  return { phone, app: await renderApp(phone, { window }) };
}
