import { useId, type Ref } from "react";
import { View } from "react-native";
import type { Choice } from "@/admin/forms/fields";
import { Text } from "@/components/common/Text";
import { fontFamily, radius, space } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { useStyles } from "./parts.styles";

interface SelectProps {
  label: string;
  choices: readonly Choice[];
  value: string;
  onChange: (value: string) => void;
  error?: string;
  ref?: Ref<HTMLSelectElement>;
}

/** The browser's own menu, since the admin runs nowhere else. */
export function Select({ label, choices, value, onChange, error, ref }: SelectProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const errorId = useId();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <select
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error && errorId}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          height: 48,
          paddingInline: space.sm,
          border: `1px solid ${error ? colors.dangerText : colors.outline}`,
          borderRadius: radius.control,
          backgroundColor: colors.card,
          color: colors.text,
          fontFamily,
          fontSize: 16,
        }}
      >
        {!choices.some((choice) => choice.value === value) && <option value={value} hidden />}
        {choices.map((choice) => (
          <option key={choice.value} value={choice.value}>
            {choice.label}
          </option>
        ))}
      </select>
      {error ? (
        <Text id={errorId} role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
