import type { ReactNode } from "react";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { CrashScreen } from "@/components/layout/CrashScreen";
import { useUser } from "@/data/hooks";

interface GuardProps {
  route: { name: string };
  children: ReactNode;
}

/** These hold nothing of the user's, and are still at work while the identity changes. */
const OUTLIVE_THE_USER = ["Tabs", "Email"];

function Guard({ route, children }: GuardProps) {
  const { id } = useUser();
  return (
    <ErrorBoundary
      key={OUTLIVE_THE_USER.includes(route.name) ? undefined : id}
      fallback={(retry) => <CrashScreen onRetry={retry} />}
    >
      {children}
    </ErrorBoundary>
  );
}

/** Keeps a crash inside its screen, and what one account has typed or opened from the next. */
export const guardScreen = ({ route, children }: GuardProps) => (
  <Guard route={route}>{children}</Guard>
);
