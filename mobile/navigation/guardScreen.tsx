import type { ReactNode } from "react";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { CrashScreen } from "@/components/layout/CrashScreen";

/** Keeps a crash inside its screen, so that the rest of the app goes on working. */
export function guardScreen({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>{children}</ErrorBoundary>
  );
}
