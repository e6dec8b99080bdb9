let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** Without a DSN, Sentry's code is never loaded. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  reporter ??= import("./crashReportsSentry").then(
    ({ startSentry }) => startSentry(dsn),
    () => undefined
  );
}

/** For errors that the app catches. Uncaught ones are reported by themselves. */
export function reportCrash(error: unknown): void {
  void reporter?.then((report) => report?.(error));
}
