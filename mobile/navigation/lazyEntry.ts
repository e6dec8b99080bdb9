// The one entry for all that loads on demand: what two entries share, Metro puts in the first load.
export * from "./lazyScreenParts";
