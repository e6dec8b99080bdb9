import { View } from "react-native";
import { softOf, type Tone } from "@/theme/tones";
import { useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { styles } from "./Tag.styles";
import { Text } from "./Text";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small label that cannot be pressed: a status, a rank, "New". */
export function Tag({ label, tone = "neutral", icon }: TagProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: softOf(colors, tone) }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
