export * from "./heading";
export * from "./locationFix";
