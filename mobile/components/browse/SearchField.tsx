import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { foldName, tidyText } from "@pulse/domain/rules/names";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput, type TextInputProps } from "react-native";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { TextField } from "@/components/common/TextField";
import { styles } from "./SearchField.styles";

/** What to search for, or "" while the field holds no letter or digit. */
export const queryOf = (typed: string): string => (foldName(typed) ? tidyText(typed) : "");

interface SearchFieldProps extends Pick<TextInputProps, "autoFocus" | "onFocus"> {
  ref: RefObject<TextInput | null>;
  cityName: string;
  value: string;
  onChangeText: (typed: string) => void;
}

export function SearchField({ ref, cityName, ...field }: SearchFieldProps) {
  const { t } = useTranslation();
  const label = t("search.placeholder", { city: cityName });
  const clear = () => {
    field.onChangeText("");
    ref.current?.focus();
  };
  return (
    <View style={styles.field}>
      <TextField
        {...field}
        ref={ref}
        hideLabel
        role="searchbox"
        label={label}
        placeholder={label}
        maxLength={TEXT_LENGTHS.search.max}
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={18} tone="muted" />
      </View>
      {field.value !== "" && (
        <IconButton
          icon="close-circle"
          variant="ghost"
          label={t("search.clear")}
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}
