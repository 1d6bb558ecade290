export * from "./alerts";
export * from "./conditionKind";
export * from "./currentConditions";
export * from "./weatherCache";
export * from "./weatherView";
