/**
 * An upgrade takes away the files that an open tab has not loaded yet. Reloading loses nothing:
 * the address names the screen, and what the user did is stored before it shows.
 */
export async function reloadIfOutdated(): Promise<void> {
  const scripts = [...document.querySelectorAll("script[defer][src]")];
  try {
    const response = await fetch("/app/", { cache: "no-store" });
    const page = await response.text();
    const isOutdated = scripts.some((script) => !page.includes(script.getAttribute("src")!));
    if (response.ok && isOutdated) location.reload();
  } catch {
    // Offline, which the screen says already.
  }
}
