import { useId, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "@/theme/useTheme";
import { Text } from "./Text";
import { useStyles } from "./TextField.styles";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose is plain from its place, such as a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, hint, error, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const noteId = useId();
  const note = error || hint;
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        {...props}
        style={[styles.input, props.multiline && styles.tall, !!error && styles.invalid, style]}
      />
      {note ? (
        <Text
          id={noteId}
          role={error ? "alert" : undefined}
          variant="caption"
          tone={error ? "danger" : "muted"}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
