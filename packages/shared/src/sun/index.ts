export * from "./localTime";
export * from "./sunTimes";
export * from "./uvIndex";
