import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { useTranslation } from "react-i18next";
import { reasonOf } from "@/api/result";
import { lookOf } from "@/components/categories/useCategoryLook";
import { Button } from "@/components/common/Button";
import { LeaveGuard } from "@/components/common/LeaveGuard";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useCities } from "@/data/hooks";
import { useKnownCategories } from "@/data/reads/categories";
import { useLanguage } from "@/i18n";
import { ChipField } from "./ChipField";
import { Lookalikes } from "./Lookalikes";
import { SuggestionFailure } from "./SuggestionFailure";
import { useSuggestionForm } from "./useSuggestionForm";

interface SuggestionFormProps {
  /** The name to start from. */
  searched: string;
  onSent: () => void;
}

export function SuggestionForm({ searched, onSent }: SuggestionFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const cities = useCities()?.cities ?? [];
  // Every city has the same categories, and the device holds those of the chosen one.
  const categories = useKnownCategories() ?? [];
  const { fields, isSending, failure, submit } = useSuggestionForm(searched, onSent);
  const { name, city, category } = fields;
  const { value, onChange, onBlur, ref } = name.field;
  const isListed = failure !== null && reasonOf(failure) === "already_listed";
  const errorOf = ({ fieldState: { error } }: (typeof fields)[keyof typeof fields]) =>
    error?.message && t(error.message, TEXT_LENGTHS.venueName);

  return (
    <Screen
      header={<BackHeader title={t("suggest.title")} />}
      footer={
        <>
          {failure && <SuggestionFailure failure={failure} />}
          <Button
            label={t("suggest.send")}
            size="lg"
            loading={isSending}
            onPress={() => submit()}
          />
        </>
      }
    >
      <Text tone="muted">{t("suggest.intro", { points: USER_POINTS.suggestion })}</Text>
      <TextField
        ref={ref}
        label={t("suggest.name")}
        autoCapitalize="words"
        autoCorrect={false}
        value={value}
        error={errorOf(name)}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <Lookalikes name={value} city={city.field.value} />
      <ChipField
        label={t("suggest.city")}
        options={cities.filter(({ status }) => status === "live")}
        value={city.field.value}
        onChange={city.field.onChange}
      />
      <ChipField
        label={t("suggest.category")}
        options={categories.map((one) => lookOf(one, language))}
        value={category.field.value}
        error={errorOf(category)}
        onChange={category.field.onChange}
      />
      <LeaveGuard hasChanges={!["", searched].includes(value.trim()) && !isListed} />
    </Screen>
  );
}
