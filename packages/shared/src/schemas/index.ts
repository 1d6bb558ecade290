export * from "./camp";
export * from "./position";
export * from "./settings";
export * from "./text";
export * from "./track";
export * from "./waypoint";
