import type { ReactNode } from "react";
import { View } from "react-native";
import type { TextTone } from "@/theme/tones";
import { Icon, type IconName } from "./Icon";
import { useStyles } from "./Row.styles";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface RowProps {
  title: string;
  subtitle?: string;
  tone?: TextTone;
  icon?: IconName;
  leading?: ReactNode;
  /** Shown inside the pressable part. A row that can be pressed has a chevron unless this is set. */
  trailing?: ReactNode;
  /** Controls of their own, kept beside the pressable part so that no button holds another. */
  actions?: ReactNode;
  onPress?: () => void;
  /** The accessible name, where the row's text does not say it all. */
  label?: string;
  testID?: string;
  /** For long lists, and those that share the screen with a keyboard. */
  isDense?: boolean;
  titleLines?: number;
  /** Further lines under the title. */
  children?: ReactNode;
}

export function Row(props: RowProps) {
  const { title, subtitle, tone, icon, leading, trailing, actions, onPress, label, testID } = props;
  const styles = useStyles();
  const body = [styles.body, props.isDense && styles.dense];
  const hasChevron = onPress && trailing === undefined && !actions;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone ?? "muted"} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" tone={tone} numberOfLines={props.titleLines ?? 3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Tappable
          role="button"
          aria-label={label}
          onPress={onPress}
          style={({ pressed }) => [body, pressed && styles.pressed]}
        >
          {content}
        </Tappable>
      ) : (
        <View style={body}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}
