import { Icon, type IconName } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { pressedLook } from "@/theme/tokens";
import { useStyles } from "./Pill.styles";

interface PillProps {
  text: string | undefined;
  /** Follows the text, and is never cut off with it. */
  suffix?: string;
  /** The accessible name. */
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** Names a city or an area, and opens the choice of another. */
export function Pill({ text, suffix, label, icon, onPress }: PillProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.pill, pressed && pressedLook]}
    >
      {icon && <Icon name={icon} size={16} />}
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        {text}
      </Text>
      {suffix ? (
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          {suffix}
        </Text>
      ) : null}
      <Icon name="chevron-down" size={14} />
    </Tappable>
  );
}
