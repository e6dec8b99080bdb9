import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { MAX_AT_ONCE } from "@pulse/domain/rules/review";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDirectory } from "@/admin/data/directory";
import { choiceField, venueFields } from "@/admin/data/fields";
import { review } from "@/admin/data/requests";
import { AddButton, FormButton } from "@/admin/parts/FormDialog";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useStyles } from "@/admin/parts/parts.styles";
import { Select } from "@/admin/parts/Select";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { VenueEntry } from "./VenueEntry";

function MoveBar({ picked, onClear }: { picked: string[]; onClear: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { categoryChoices } = useDirectory();
  const isEmpty = picked.length === 0;
  const move = async (values: object) => {
    const failure = await review.post("/venues/move", { ...values, venue_ids: picked });
    if (!failure) onClear();
    return failure;
  };
  return (
    <View style={styles.line}>
      <Text role="status" tone="muted" style={styles.grow}>
        {t("admin.venues.picked", { picked: picked.length, most: MAX_AT_ONCE })}
      </Text>
      <FormButton
        label={t("admin.venues.move")}
        disabled={isEmpty}
        form={{
          title: t("admin.venues.move"),
          message: t("admin.venues.moveBody"),
          fields: [choiceField("category", categoryChoices)],
          submit: move,
        }}
      />
      <Button
        label={t("admin.venues.clear")}
        variant="outline"
        size="sm"
        disabled={isEmpty}
        onPress={onClear}
      />
    </View>
  );
}

export function VenuesPage() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { cityChoices, categoryChoices } = useDirectory();
  const [filter, setFilter] = useState({
    q: "",
    city: cityChoices[0]!.value,
    category: "",
    status: "",
  });
  const [picked, setPicked] = useState<string[]>([]);

  const all = { value: "", label: t("admin.list.all") };
  const statuses = ["active", "hidden"].map((value) => ({
    value,
    label: t(`admin.status.${value}`),
  }));
  const menus = [
    ["city", cityChoices],
    ["category", [all, ...categoryChoices]],
    ["status", [all, ...statuses]],
  ] as const;
  const toggle = (id: string) =>
    setPicked(
      picked.includes(id)
        ? picked.filter((other) => other !== id)
        : [...picked, id].slice(0, MAX_AT_ONCE)
    );
  const add = async (values: Partial<Venue>) => {
    const failure = await review.post("/venues", values);
    if (!failure) setFilter({ q: values.name!, city: values.city!, category: "", status: "" });
    return failure;
  };

  return (
    <Page
      name="venues"
      action={
        <AddButton
          form={{
            title: t("admin.venues.add"),
            fields: venueFields(categoryChoices, cityChoices),
            initial: filter,
            submit: add,
          }}
        />
      }
    >
      <View style={styles.line}>
        <View style={styles.grow}>
          <TextField
            label={t("common.search")}
            inputMode="search"
            maxLength={TEXT_LENGTHS.search.max}
            value={filter.q}
            onChangeText={(q) => setFilter({ ...filter, q })}
          />
        </View>
        {menus.map(([name, choices]) => (
          <View key={name} style={styles.filter}>
            <Select
              label={t(`admin.field.${name}`)}
              choices={choices}
              value={filter[name]}
              onChange={(value) => setFilter({ ...filter, [name]: value })}
            />
          </View>
        ))}
      </View>
      <MoveBar picked={picked} onClear={() => setPicked([])} />
      <PagedList
        path="/review/venues"
        query={Object.fromEntries(Object.entries(filter).filter(([, value]) => value))}
        empty={t("admin.venues.empty")}
      >
        {(venue: Venue) => (
          <VenueEntry
            key={venue.id}
            venue={venue}
            isPicked={picked.includes(venue.id)}
            onPick={() => toggle(venue.id)}
          />
        )}
      </PagedList>
    </Page>
  );
}
