import type { Overview } from "@pulse/domain/schemas/review-overview";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { useStyles } from "./overview.styles";
import { Panel } from "./Panel";

function Check({ fact, isWell, advice }: { fact: string; isWell: boolean; advice?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.check}>
      <Icon name={isWell ? "checkmark-circle" : "warning"} tone={isWell ? "success" : "warning"} />
      <View style={styles.name}>
        <Text selectable>{fact}</Text>
        {advice ? (
          <Text variant="caption" tone={isWell ? "muted" : "warning"} selectable>
            {advice}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** The faults of a server that show nowhere else. */
export function ServerPanel({ overview }: { overview: Overview }) {
  const { computed_at, is_ranking_late, connection, is_mail_set_up } = overview;
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const time = computed_at && formatMoment(computed_at, language);
  return (
    <Panel title={t("admin.server.title")} style={styles.column}>
      <Check
        fact={time ? t("admin.server.computed", { time }) : t("admin.server.neverComputed")}
        isWell={!is_ranking_late}
        advice={is_ranking_late ? t("admin.server.late") : undefined}
      />
      <Check
        fact={t("admin.server.address", connection)}
        isWell={connection.fault === null}
        advice={t(`admin.server.proxy.${connection.fault ?? "well"}`, connection)}
      />
      <Check
        fact={t(is_mail_set_up ? "admin.server.mail" : "admin.server.noMail")}
        isWell={is_mail_set_up}
        advice={is_mail_set_up ? undefined : t("admin.server.setUpMail")}
      />
    </Panel>
  );
}
