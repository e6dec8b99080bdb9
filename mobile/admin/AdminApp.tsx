import { DOUBLE_CLICK_MS } from "@pulse/domain/rules/taps";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Card } from "@/components/common/Card";
import { setDoubleTapTime } from "@/components/common/doubleTap";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { Text } from "@/components/common/Text";
import { ToastHost } from "@/components/common/ToastHost";
import { CrashScreen } from "@/components/layout/CrashScreen";
import { usePreferredLanguage } from "@/components/layout/usePreferredLanguage";
import { DeviceContext } from "@/data/hooks";
import { createAdmin } from "./data/admin";
import { AdminContext, useSession } from "./data/hooks";
import { Shell } from "./Shell";
import { useStyles } from "./Shell.styles";
import { SignIn } from "./SignIn";

function SignInPage() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView role="main" contentContainerStyle={styles.barContent}>
      <Card style={styles.signIn}>
        <Text variant="heading" role="heading">
          {t("admin.shell.name")}
        </Text>
        <SignIn />
      </Card>
    </ScrollView>
  );
}

/** Nothing that one reviewer had open, a half-filled form included, is left for the next. */
function Content() {
  const { reviewer } = useSession();
  usePreferredLanguage();
  return reviewer ? <Shell key={reviewer.user_id} /> : <SignInPage />;
}

export default function AdminApp() {
  const styles = useStyles();
  const [admin] = useState(createAdmin);
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => setDoubleTapTime(DOUBLE_CLICK_MS), []);
  useEffect(() => void admin.start().then(() => setIsStarted(true)), [admin]);

  return (
    <AdminContext value={admin}>
      <DeviceContext value={admin.device}>
        <QueryClientProvider client={admin.queries}>
          <View style={styles.shell}>
            <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
              {isStarted && <Content />}
              <ToastHost />
            </ErrorBoundary>
          </View>
        </QueryClientProvider>
      </DeviceContext>
    </AdminContext>
  );
}
