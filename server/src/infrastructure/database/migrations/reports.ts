export async function addReports(): Promise<void> {}
