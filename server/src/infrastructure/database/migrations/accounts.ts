export async function extendAccounts(): Promise<void> {}
