import { yupResolver } from "@hookform/resolvers/yup";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { fitsLength } from "@pulse/domain/rules/names";
import { canNameVenue } from "@pulse/domain/rules/suggestions";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { object, string } from "yup";
import type { Failure } from "@/api/result";
import { sendSuggestion } from "@/api/suggestions";
import { usePreferences, useUser } from "@/data/hooks";
import { newId } from "@/platform/ids";

/** The messages are i18n keys. */
const RULES = object({
  name: string()
    .defined()
    .test(
      "name",
      "suggest.badName",
      (name) => fitsLength(name, TEXT_LENGTHS.venueName) && canNameVenue(name)
    ),
  city: string().required(),
  category: string().required("suggest.noCategory"),
});

export function useSuggestionForm(searched: string, onSent: () => void) {
  const { city, categoryByCity } = usePreferences((preferences) => preferences);
  const { api } = useUser();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: searched, city: city ?? "", category: categoryByCity[city ?? ""] ?? "" },
    resolver: yupResolver(RULES),
  });
  const fields = {
    name: useController({ control, name: "name" }),
    city: useController({ control, name: "city" }),
    category: useController({ control, name: "category" }),
  };
  const [refused, setRefused] = useState<{ name: string; city: string; failure: Failure }>();
  const isAboutThis =
    refused?.name === fields.name.field.value && refused.city === fields.city.field.value;

  return {
    fields,
    isSending: fields.name.formState.isSubmitting,
    /** Gone once the user names another venue. */
    failure: isAboutThis ? refused.failure : null,
    submit: handleSubmit(async (values) => {
      const result = await sendSuggestion(api, { ...values, action_id: newId() });
      if (result.ok) onSent();
      else setRefused({ ...values, failure: result.failure });
    }),
  };
}
