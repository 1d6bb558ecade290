export * from "./shareLink";
export * from "./shareQuery";
