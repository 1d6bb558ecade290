/** `state` is what the system has stored; `answers` is what the rider picks in a system dialog. */
export function createFakePermissions(locationAccess) {
  const state = {
    location: locationAccess,
    backgroundLocation: "undetermined",
    notifications: "undetermined",
  };
  const answers = { location: "granted", backgroundLocation: "granted", notifications: "granted" };

  function createRequest(name) {
    return jest.fn(async () => {
      if (state[name] === "undetermined") state[name] = answers[name];
      return state[name];
    });
  }

  return {
    state,
    answers,
    getLocationAccess: async () => state.location,
    getBackgroundLocationStatus: async () => state.backgroundLocation,
    getNotificationStatus: async () => state.notifications,
    requestLocationAccess: createRequest("location"),
    requestBackgroundLocation: createRequest("backgroundLocation"),
    requestNotifications: createRequest("notifications"),
    openAppSettings: jest.fn(async () => {}),
    openLocationSettings: jest.fn(async () => {}),
  };
}
