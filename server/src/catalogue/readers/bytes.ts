import { createReadStream } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import { ReadableStream, TextDecoderStream } from "node:stream/web";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS, MEGABYTE } from "../limits";

async function checkSize(path: string, mostBytes = IMPORT_LIMITS.fileBytes): Promise<void> {
  const file = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT" ? new ImportError("there is no such file") : error;
  });
  if (!file.isFile()) throw new ImportError("this is not a file");
  if (file.size === 0) throw new ImportError("the file is empty");
  if (file.size > mostBytes) {
    throw new ImportError(
      `the file is larger than the limit of ${mostBytes / MEGABYTE} MB; split it`
    );
  }
}

export async function readBytes(path: string): Promise<Buffer> {
  await checkSize(path);
  return readFile(path);
}

function explained(error: unknown): unknown {
  if ((error as NodeJS.ErrnoException).code !== "ERR_ENCODING_INVALID_ENCODED_DATA") return error;
  return new ImportError(
    'the file is not UTF-8 text; save it as UTF-8 (in Excel: Save As, "CSV UTF-8") or as .xlsx'
  );
}

/** The file's text, piece by piece. */
export async function* readUtf8(path: string, mostBytes?: number): AsyncGenerator<string> {
  await checkSize(path, mostBytes);
  try {
    yield* ReadableStream.from(createReadStream(path)).pipeThrough(
      new TextDecoderStream("utf-8", { fatal: true })
    );
  } catch (error) {
    throw explained(error);
  }
}

export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw explained(error);
  }
}

/** Puts the file's name before a refusal, since an import may read two files. */
export async function naming<T>(path: string, read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof ImportError ? new ImportError(`${path}: ${error.message}`) : error;
  }
}
