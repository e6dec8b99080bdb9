import { unzipSync, type Unzipped } from "fflate";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS, MEGABYTE } from "../limits";

/** Each part is unpacked into a buffer of its declared size, so a false size gains nothing. */
export function unpack(bytes: Uint8Array, wanted: RegExp): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!wanted.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total > IMPORT_LIMITS.unpackedBytes) {
        throw new ImportError(
          `the file unpacks to more than the limit of ${IMPORT_LIMITS.unpackedBytes / MEGABYTE} MB; split it or save it as CSV UTF-8`
        );
      }
      return true;
    },
  });
}
