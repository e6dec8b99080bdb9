export async function addMoreCategories(): Promise<void> {}
