import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a JSON file to the share sheet, from which it can be kept or sent. Rejects if it cannot. */
export async function saveJson(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** It cannot go when the sheet closes: on Android the receiving app may read it later. */
export function removeSavedFile(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
