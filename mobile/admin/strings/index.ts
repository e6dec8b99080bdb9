import * as directory from "./directory";
import * as fraud from "./fraud";
import * as overview from "./overview";
import * as records from "./records";
import * as shell from "./shell";
import * as venues from "./venues";

export const STRINGS = {
  en: { ...directory.en, ...fraud.en, ...overview.en, ...records.en, ...shell.en, ...venues.en },
  tr: { ...directory.tr, ...fraud.tr, ...overview.tr, ...records.tr, ...shell.tr, ...venues.tr },
};
