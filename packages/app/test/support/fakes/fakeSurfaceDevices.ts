import { buildWidgetLink } from "../../../src/services/externalActions/actionLinks";
import { createFakeEmitter } from "./fakeEmitter";

function createFakeActionSource() {
  const emitter = createFakeEmitter();
  /** Requests that were made before the app started. */
  const queuedRequests = [];
  return {
    ...emitter,
    queuedRequests,
    subscribe(listener) {
      for (const request of queuedRequests.splice(0)) listener(request);
      return emitter.subscribe(listener);
    },
    buildActionUrl: buildWidgetLink,
    publishDestinations: jest.fn(async () => {}),
  };
}

/** Records the calls. `content` is what the lock screen shows, or null. */
function createFakeGuidanceSurface() {
  const surface = {
    content: null,
    start: jest.fn(async (content) => void (surface.content = content)),
    update: jest.fn(async (content) => void (surface.content = content)),
    stop: jest.fn(async () => void (surface.content = null)),
  };
  return surface;
}

function createFakeWidgetPublisher() {
  const publisher = {
    snapshot: null,
    publishSnapshot: jest.fn((snapshot) => void (publisher.snapshot = snapshot)),
  };
  return publisher;
}

export function createFakeSurfaceDevices() {
  return {
    actions: createFakeActionSource(),
    guidance: createFakeGuidanceSurface(),
    widgets: createFakeWidgetPublisher(),
  };
}
