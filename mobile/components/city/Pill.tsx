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
  isLit?: boolean;
  onPress: () => void;
}

/** Names a city or an area, and opens the choice of another. */
export function Pill({ text, suffix, label, icon, isLit, onPress }: PillProps) {
  const styles = useStyles();
  const tone = isLit ? "onFill" : "neutral";
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.pill, isLit && styles.lit, pressed && pressedLook]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text
        variant="strong"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {text}
      </Text>
      {suffix ? (
        <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.3}>
          {suffix}
        </Text>
      ) : null}
      <Icon name="chevron-down" size={14} tone={tone} />
    </Tappable>
  );
}
