import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";

export function HowItWorksLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t("how.title")}
      variant="ghost"
      size="sm"
      icon="help-circle-outline"
      onPress={() => navigation.navigate("HowPulseWorks")}
    />
  );
}
