export * from "./followReading";
export * from "./followReducer";
export { buildFollowRoute, FOLLOW_DIRECTIONS, getPositionAlongRoute } from "./followRoute";
export type { FollowDirection, FollowRoute } from "./followRoute";
