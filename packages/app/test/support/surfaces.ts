import { offsetPosition } from "@slipface/shared/geo";
import { randomUUID } from "node:crypto";
import { setCamp } from "../../src/services/camp/campService";
import { startGuidance } from "../../src/services/guidance/guidanceService";
import { syncSurfaces } from "../../src/services/surfaces/surfaceService";
import { OPEN_DUNES } from "./positions";
import { createTestPhone } from "./testPhone";

/** 1.2 mi due north of the rider. */
export const CAMP_POSITION = offsetPosition(OPEN_DUNES, 0, 2000);

export async function createPhoneWithCamp(campPosition = CAMP_POSITION, fixOverrides = {}) {
  const phone = await createTestPhone();
  setCamp(phone.services, campPosition);
  await phone.deliverFix(fixOverrides);
  return phone;
}

export async function guideToCamp({ services }) {
  await startGuidance(services, { type: "camp" });
  await syncSurfaces(services);
}

export async function createGuidingPhone(campPosition?, fixOverrides?) {
  const phone = await createPhoneWithCamp(campPosition, fixOverrides);
  await guideToCamp(phone);
  return phone;
}

export function buildRequest(phone, name, overrides = {}) {
  return {
    id: randomUUID(),
    name,
    createdAtMs: phone.devices.clock.getNowMs(),
    isTrusted: true,
    ...overrides,
  };
}

export function getCamp(phone) {
  return phone.services.stores.camp.getState().camp;
}

export function getSurface(phone) {
  return phone.devices.surfaces.guidance;
}
