export function startCrashReports(): void {}

export function reportCrash(_error: unknown): void {}
