import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { MAX_AT_ONCE } from "@pulse/domain/rules/review";
import type { VenueFields, VenueFilter } from "@pulse/domain/schemas/review-catalogue";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin, useRead } from "@/admin/data/hooks";
import { AddButton } from "@/admin/forms/FormHost";
import { useVenueFields } from "@/admin/forms/useVenueFields";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useStyles } from "@/admin/parts/parts.styles";
import { Select } from "@/admin/parts/Select";
import { TextField } from "@/components/common/TextField";
import { SelectionBar, type Selection } from "./SelectionBar";
import { useVenueFilter } from "./useVenueFilter";
import { VenueEntry } from "./VenueEntry";

function Filters(props: { filter: VenueFilter; onChange: (filter: VenueFilter) => void }) {
  const { filter, onChange } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { api } = useAdmin();
  const { cityChoices, categoryChoices } = useDirectory();
  const { data } = useRead(["districts", filter.city], () => api.venues.districts(filter.city));
  const all = { value: "", label: t("admin.list.all") };
  // The chosen district stays in the menu when its last venue leaves it.
  const districts = [...new Set((data?.districts ?? []).concat(filter.district ?? []))];
  const statuses = ["active", "hidden"];
  const menus = [
    ["city", cityChoices],
    ["district", [all, ...districts.map((value) => ({ value, label: value }))]],
    ["category", [all, ...categoryChoices]],
    ["status", [all, ...statuses.map((value) => ({ value, label: t(`admin.status.${value}`) }))]],
  ] as const;
  const set = (name: keyof VenueFilter) => (value: string) =>
    onChange({
      ...filter,
      ...(name === "city" && { district: undefined }),
      [name]: value || undefined,
    });
  return (
    <View style={styles.line}>
      <View style={styles.grow}>
        <TextField
          label={t("admin.field.q")}
          inputMode="search"
          maxLength={TEXT_LENGTHS.search.max}
          value={filter.q ?? ""}
          onChangeText={set("q")}
        />
      </View>
      {menus.map(([name, choices]) => (
        <View key={name} style={styles.filter}>
          <Select
            label={t(`admin.field.${name}`)}
            choices={choices}
            value={filter[name] ?? ""}
            onChange={set(name)}
          />
        </View>
      ))}
    </View>
  );
}

export function VenuesPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const fields = useVenueFields();
  const [filter, setFilter] = useVenueFilter();
  const [selection, setSelection] = useState<Selection>([]);

  const changeFilter = (changed: VenueFilter) => {
    setFilter(changed);
    setSelection((before) => (before === "all" || changed.city !== filter.city ? [] : before));
  };
  const isPicked = (venue: Venue) =>
    selection === "all" || selection.some(({ id }) => id === venue.id);
  const toggle = (picked: Venue[], venue: Venue) =>
    setSelection(
      isPicked(venue)
        ? picked.filter(({ id }) => id !== venue.id)
        : [...picked, venue].slice(0, MAX_AT_ONCE)
    );
  const add = async (venue: VenueFields) => {
    const result = await api.venues.add(venue);
    if (result.ok) changeFilter({ q: venue.name, city: venue.city });
    return result;
  };

  return (
    <Page
      name="venues"
      action={
        <AddButton form={{ title: t("admin.venues.add"), fields, initial: filter, submit: add }} />
      }
    >
      <Filters filter={filter} onChange={changeFilter} />
      <PagedList
        name="venues"
        list={api.venues.list}
        query={filter}
        keyOf={({ id }) => id}
        empty={t("admin.venues.empty")}
        header={(found) => (
          <SelectionBar
            filter={filter}
            found={found}
            selection={selection}
            onSelect={setSelection}
          />
        )}
      >
        {(venue) => (
          <VenueEntry
            venue={venue}
            isPicked={isPicked(venue)}
            onPick={selection === "all" ? undefined : () => toggle(selection, venue)}
          />
        )}
      </PagedList>
    </Page>
  );
}
