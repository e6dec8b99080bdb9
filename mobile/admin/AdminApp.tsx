import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Card } from "@/components/common/Card";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { Text } from "@/components/common/Text";
import { ToastHost } from "@/components/common/ToastHost";
import { CrashScreen } from "@/components/layout/CrashScreen";
import { usePreferredLanguage } from "@/components/layout/usePreferredLanguage";
import { addStrings } from "@/i18n";
import { useAdminSession } from "./data/session";
import { Shell } from "./Shell";
import { useStyles } from "./Shell.styles";
import { SignIn } from "./SignIn";
import { en } from "./strings/en";
import { tr } from "./strings/tr";

addStrings("admin", { en, tr });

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

export default function AdminApp() {
  const styles = useStyles();
  const isSignedIn = useAdminSession(({ token }) => token !== null);
  const [isLoaded, setIsLoaded] = useState(false);
  usePreferredLanguage();
  useEffect(() => {
    void useAdminSession.loaded().then(() => setIsLoaded(true));
  }, []);

  return (
    <View style={styles.shell}>
      <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
        {isLoaded && (isSignedIn ? <Shell /> : <SignInPage />)}
        <ToastHost />
      </ErrorBoundary>
    </View>
  );
}
