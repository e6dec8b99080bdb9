import { View } from "react-native";
import { Chip } from "@/components/common/Chip";
import { Text } from "@/components/common/Text";
import { styles } from "./ChipField.styles";

interface ChipFieldProps {
  label: string;
  options: readonly { slug: string; name: string; color?: string }[];
  value: string;
  error?: string;
  onChange: (slug: string) => void;
}

/** A choice of one, with every option in view. */
export function ChipField({ label, options, value, error, onChange }: ChipFieldProps) {
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="label">{label}</Text>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      <View style={styles.chips}>
        {options.map(({ slug, name, color }) => (
          <Chip
            key={slug}
            label={name}
            color={color}
            selected={slug === value}
            onPress={() => onChange(slug)}
          />
        ))}
      </View>
    </View>
  );
}
