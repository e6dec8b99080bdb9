import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteDataDialog, SignOutDialog } from "@/components/account/LeaveDialogs";
import { PrivacyLinks } from "@/components/account/PrivacyLinks";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { SectionTitle } from "@/components/common/SectionTitle";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useApp, usePreferences, useSessionStatus } from "@/data/hooks";

export function Settings({ isLinked }: { isLinked: boolean }) {
  const { t } = useTranslation();
  const { account, device } = useApp();
  const navigation = useNavigation();
  const language = usePreferences((preferences) => preferences.language);
  const [dialog, setDialog] = useState<"signOut" | "delete" | null>(null);
  // The question after a 401 takes over, and may end in another account.
  const hasEnded = useSessionStatus() === "ended";
  if (hasEnded && dialog) setDialog(null);
  return (
    <>
      <SectionTitle>{t("profile.language")}</SectionTitle>
      <SegmentedControl
        label={t("profile.language")}
        options={[
          { value: "device", label: t("profile.deviceLanguage") },
          { value: "tr", label: "Türkçe" },
          { value: "en", label: "English" },
        ]}
        value={language ?? "device"}
        onChange={(chosen) =>
          device.preferences.setState({ language: chosen === "device" ? null : chosen })
        }
      />
      <Card rows>
        <Row
          icon="help-circle-outline"
          title={t("how.title")}
          onPress={() => navigation.navigate("HowPulseWorks")}
        />
        <Row
          icon="download-outline"
          title={t("account.export.action")}
          onPress={() => void account.exportMyData()}
        />
        {isLinked && (
          <Row
            icon="log-out-outline"
            title={t("account.signOut.action")}
            onPress={() => setDialog("signOut")}
          />
        )}
        <Row
          icon="trash-outline"
          tone="danger"
          title={t("account.erase.action")}
          onPress={() => setDialog("delete")}
        />
      </Card>
      <PrivacyLinks />
      {dialog === "signOut" && <SignOutDialog onClose={() => setDialog(null)} />}
      {dialog === "delete" && <DeleteDataDialog onClose={() => setDialog(null)} />}
    </>
  );
}
