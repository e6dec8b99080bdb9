/** A phone has all of its code from the start. See the web twin. */
export async function reloadIfOutdated(): Promise<void> {}
