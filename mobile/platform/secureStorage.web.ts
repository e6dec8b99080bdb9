import { readIfPossible, writeValue } from "./storage";

// A browser has no keychain. Its storage is at least closed to other sites.
export const readSecret = (key: string): Promise<string | null> => readIfPossible(key);
export const writeSecret = (key: string, value: string): Promise<boolean> => writeValue(key, value);
