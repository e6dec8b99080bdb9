import { yupResolver } from "@hookform/resolvers/yup";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { fitsLength } from "@pulse/domain/rules/names";
import { canNameVenue } from "@pulse/domain/rules/suggestions";
import { useMutation } from "@tanstack/react-query";
import { useController, useForm } from "react-hook-form";
import { object, string, type InferType } from "yup";
import { dataOf, type RequestFailed } from "@/api/result";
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
  const send = useMutation<unknown, RequestFailed, InferType<typeof RULES>>({
    mutationFn: (values) => sendSuggestion(api, { ...values, action_id: newId() }).then(dataOf),
    onSuccess: onSent,
  });
  const sent = send.variables;
  const isAboutThis =
    sent?.name === fields.name.field.value && sent.city === fields.city.field.value;

  return {
    fields,
    isSending: send.isPending,
    /** Gone once the user names another venue. */
    failure: (isAboutThis && send.error?.failure) || null,
    submit: handleSubmit((values) => send.mutate(values)),
  };
}
