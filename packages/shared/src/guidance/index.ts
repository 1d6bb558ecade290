export * from "./arrival";
export * from "./guidanceTarget";
