export async function widenHolds(): Promise<void> {}
