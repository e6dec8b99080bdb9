import type { Profile } from "@pulse/domain/schemas/profile";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";

/** What linking gives, or the address that is linked. */
export function LinkCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (profile.email) {
    return (
      <Card rows>
        <Row icon="shield-checkmark-outline" title={profile.email} subtitle={t("profile.linked")} />
        {profile.role === "curator" && (
          <Row
            icon="create-outline"
            title={t("profile.curatorEditor")}
            onPress={() => navigation.navigate("MyCuratorLists")}
          />
        )}
      </Card>
    );
  }
  return (
    <Card>
      <Text>{t("profile.whyLink")}</Text>
      <Button
        label={t("account.title.link")}
        icon="mail-outline"
        onPress={() => navigation.navigate("Email", { mode: "link" })}
      />
      <Button
        label={t("profile.signIn")}
        variant="ghost"
        onPress={() => navigation.navigate("Email", { mode: "sign_in" })}
      />
    </Card>
  );
}
