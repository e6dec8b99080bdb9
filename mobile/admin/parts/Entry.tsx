import { createContext, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tag } from "@/components/common/Tag";
import { Text } from "@/components/common/Text";
import { useStyles } from "./parts.styles";

/** The row is no longer in its list, and only keeps its place. */
export const HasLeft = createContext(false);

const FEW = 5;

export const firstFew = (names: string[]): string =>
  names.slice(0, FEW).join(", ") + (names.length > FEW ? ", …" : "");

export interface EntryProps {
  title: string;
  /** What matters most, above the details. */
  summary?: string;
  /** One line each. */
  details?: (string | null | undefined | false)[];
  leading?: ReactNode;
  tag?: ReactNode;
  /** Beside the text, or under it in a narrow window. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A row of a list. As a named group, it tells a screen reader what its buttons act on. */
export function Entry({
  title,
  summary,
  details = [],
  leading,
  tag,
  actions,
  children,
}: EntryProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasLeft = use(HasLeft);
  return (
    <View role="group" aria-label={title} style={styles.entry}>
      <View style={styles.line}>
        <View style={[styles.lead, styles.grow]}>
          {leading}
          <View style={styles.texts}>
            <View style={styles.line}>
              <Text variant="strong" style={styles.actions}>
                {title}
              </Text>
              {hasLeft ? <Tag label={t("admin.list.left")} icon="checkmark" /> : tag}
            </View>
            {summary ? <Text selectable>{summary}</Text> : null}
            {details.filter(Boolean).map((detail, index) => (
              <Text key={index} variant="caption" tone="muted" selectable>
                {detail}
              </Text>
            ))}
          </View>
        </View>
        {actions ? (
          <View style={[styles.line, styles.actions, hasLeft && styles.unseen]}>{actions}</View>
        ) : null}
      </View>
      {children}
    </View>
  );
}
