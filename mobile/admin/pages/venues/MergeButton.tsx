import { distanceMetres } from "@pulse/domain/rules/geo";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin, useRead } from "@/admin/data/hooks";
import { requiredField, type InputProps } from "@/admin/forms/fields";
import { FormButton } from "@/admin/forms/FormHost";
import { Select } from "@/admin/parts/Select";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { useLanguage } from "@/i18n";
import { failureText } from "@/i18n/failureText";
import { formatDistance } from "@/i18n/format";

/** The listed venues nearest to this one, or those of them that a search finds. */
function TwinPicker({ venue, ...input }: InputProps & { venue: Venue }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useAdmin();
  const { describeVenue } = useDirectory();
  const [typed, setTyped] = useState("");
  const query = {
    city: venue.city,
    around: venue.id,
    status: "active",
    q: typed.trim() || undefined,
  } as const;
  const { data, error } = useRead(["twins", query], () => api.venues.list(query));
  const found = data?.items ?? [];
  const chosen = found.find(({ id }) => id === input.value);
  const search = (text: string) => {
    setTyped(text);
    input.onChange("");
  };
  return (
    <>
      <TextField
        label={t("admin.field.q")}
        hint={t(data?.total === 0 ? "admin.venues.noTwin" : "admin.venues.nearestFirst")}
        error={error ? failureText(error.failure) : undefined}
        inputMode="search"
        maxLength={TEXT_LENGTHS.search.max}
        value={typed}
        onChangeText={search}
      />
      <Select
        {...input}
        choices={found.map((other) => ({
          value: other.id,
          label: `${other.name} · ${formatDistance(distanceMetres(venue, other), language)}`,
        }))}
      />
      {chosen && (
        <Text variant="caption" tone="muted">
          {describeVenue(chosen)}
        </Text>
      )}
    </>
  );
}

export function MergeButton({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const { describeVenue } = useDirectory();
  return (
    <FormButton
      label={t("admin.venues.merge")}
      form={{
        title: t("admin.venues.mergeTitle", { name: venue.name }),
        message: `${describeVenue(venue)}\n\n${t("admin.venues.mergeBody")}`,
        fields: [
          { ...requiredField("into"), render: (input) => <TwinPicker venue={venue} {...input} /> },
        ],
        submitLabel: t("admin.venues.merge"),
        isDestructive: true,
        submit: ({ into }: { into: string }) => api.venues.merge(venue.id, into),
        describe: (merged) => t("admin.venues.merged", { name: merged.venue.name }),
      }}
    />
  );
}
