export * from "./alerts";
export * from "./conditionKind";
export * from "./weatherCache";
export * from "./weatherView";
