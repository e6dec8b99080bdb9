import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Text } from "@/components/common/Text";
import { useStyles } from "./parts.styles";

interface PageProps {
  /** Its strings are under `admin.<name>`. */
  name: string;
  /** Fills in the introduction. */
  values?: Record<string, number>;
  action?: ReactNode;
  children: ReactNode;
}

export function Page({ name, values, action, children }: PageProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.stack}>
      <View style={[styles.line, styles.spread]}>
        <Text variant="heading" role="heading">
          {t(`admin.${name}.title`)}
        </Text>
        {action}
      </View>
      <Text tone="muted">{t(`admin.${name}.intro`, { ...values })}</Text>
      {children}
    </View>
  );
}

interface StatusTabsProps<Status> {
  statuses: readonly Status[];
  value: Status;
  onChange: (status: Status) => void;
}

export function StatusTabs<Status extends string>({ statuses, ...props }: StatusTabsProps<Status>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const options = statuses.map((value) => ({ value, label: t(`admin.status.${value}`) }));
  return (
    <View style={styles.tabs}>
      <SegmentedControl label={t("admin.field.status")} options={options} {...props} />
    </View>
  );
}
