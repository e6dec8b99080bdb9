export async function saveJson(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A browser keeps no copy but the download itself. */
export function removeSavedFile(): void {}
