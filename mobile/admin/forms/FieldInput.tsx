import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStyles } from "@/admin/parts/parts.styles";
import { Select } from "@/admin/parts/Select";
import { Chip } from "@/components/common/Chip";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { listOf, typedForm, type Choice, type Field } from "./fields";

interface ChipsProps {
  label: string;
  choices: Choice[];
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

function Chips({ label, choices, value, onChange, error }: ChipsProps) {
  const styles = useStyles();
  const chosen = listOf(value);
  const toggle = (toggled: string) => {
    const all = choices.map((choice) => choice.value);
    onChange(typedForm(all.filter((one) => chosen.includes(one) !== (one === toggled))));
  };
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={styles.line}>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            label={choice.label}
            selected={chosen.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldInput(props: { field: Field; control: Control; onSubmit: () => void }) {
  const { name, choices, isMultiple, inputMode, multiline } = props.field;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, control: props.control });
  const shared = { value, label: t(`admin.field.${name}`), error: error?.message };
  if (choices && isMultiple) return <Chips {...shared} choices={choices} onChange={onChange} />;
  if (choices) return <Select {...shared} ref={ref} choices={choices} onChange={onChange} />;
  return (
    <TextField
      {...shared}
      ref={ref}
      hint={t(`admin.hint.${name}`, "")}
      inputMode={inputMode}
      multiline={multiline}
      onChangeText={onChange}
      onSubmitEditing={props.onSubmit}
    />
  );
}
