export * from "./missions";
export * from "./money";
export * from "./routes";
export * from "./setup";
