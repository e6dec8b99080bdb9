import { MAX_AT_ONCE, MAX_MATCHING_VENUES, tallyNames } from "@pulse/domain/rules/review";
import type { BatchAnswer, VenueFilter, VenuePage } from "@pulse/domain/schemas/review-catalogue";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin } from "@/admin/data/hooks";
import { choiceField } from "@/admin/forms/fields";
import { FormButton } from "@/admin/forms/FormHost";
import { ActionButton } from "@/admin/parts/ActionButton";
import { useStyles } from "@/admin/parts/parts.styles";
import { useValueText } from "@/admin/parts/useValueText";
import type { Result } from "@/api/result";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";

/** Venues picked one by one, or all that the filter finds. */
export type Selection = Venue[] | "all";

interface SelectionBarProps {
  filter: VenueFilter;
  found: VenuePage;
  selection: Selection;
  onSelect: (selection: Selection) => void;
}

/** The selection as the server takes it, and in words for a confirmation. */
function useSelected({ filter, found, selection }: SelectionBarProps) {
  const { t } = useTranslation();
  const valueText = useValueText();
  const isAll = selection === "all";
  const count = isAll ? found.total : selection.length;
  const names = isAll ? found.names : tallyNames(selection);
  const others = names.reduce((left, name) => left - name.count, count);
  const terms = Object.entries(isAll ? filter : {})
    .filter(([, value]) => value)
    .map(([field, value]) => `${t(`admin.field.${field}`)}: ${valueText(field, value)}`);
  const listed = names.map((one) => (one.count > 1 ? `${one.name} (${one.count})` : one.name));
  if (others > 0) listed.push(t("admin.selection.others", { count: others }));
  return {
    count,
    summary: [listed.join(", "), terms.join(" · ")].filter(Boolean).join("\n"),
    request: isAll
      ? { matching: { ...filter, total: count } }
      : { venue_ids: selection.map(({ id }) => id) },
  };
}

function BatchActions(props: SelectionBarProps) {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const { categoryChoices } = useDirectory();
  const { count, summary, request } = useSelected(props);
  const ask = (verb: string) => ({
    title: t(`admin.selection.${verb}Title`, { count }),
    message: `${summary}\n\n${t(`admin.selection.${verb}Body`)}`,
  });
  const describe = ({ changed }: BatchAnswer) => t("admin.selection.changed", { count: changed });
  const thenClear = (result: Result<BatchAnswer>) => {
    if (result.ok) props.onSelect([]);
    return result;
  };
  return (
    <>
      <FormButton
        label={t("admin.selection.move")}
        form={{
          ...ask("move"),
          fields: [choiceField("category", categoryChoices)],
          submitLabel: t("admin.selection.move"),
          submit: ({ category }: { category: string }) =>
            api.venues.moveMany({ ...request, category }).then(thenClear),
          describe,
        }}
      />
      {props.filter.status !== "hidden" && (
        <ActionButton
          label={t("admin.selection.hide")}
          tone="danger"
          confirm={ask("hide")}
          act={() => api.venues.hideMany(request).then(thenClear)}
          describe={describe}
        />
      )}
      {props.filter.status === "hidden" && (
        <ActionButton
          label={t("admin.selection.unhide")}
          confirm={ask("unhide")}
          act={() => api.venues.unhideMany(request).then(thenClear)}
          describe={describe}
        />
      )}
    </>
  );
}

export function SelectionBar(props: SelectionBarProps) {
  const { found, selection, onSelect } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { count } = useSelected(props);
  const isTooMany = found.total > MAX_MATCHING_VENUES;
  const status = [
    t("admin.selection.found", { count: found.total }),
    count > 0 && t("admin.selection.picked", { count }),
    count === 0 && isTooMany && t("admin.selection.tooMany", { most: MAX_MATCHING_VENUES }),
    selection !== "all" && count === MAX_AT_ONCE && t("admin.selection.full"),
  ];
  return (
    <View style={styles.line}>
      <Text role="status" tone="muted" style={styles.grow}>
        {status.filter(Boolean).join(" · ")}
      </Text>
      {count > 0 && <BatchActions {...props} />}
      <Button
        label={t(count > 0 ? "admin.selection.clear" : "admin.selection.all")}
        variant="outline"
        size="sm"
        disabled={count === 0 && (isTooMany || found.total === 0)}
        onPress={() => onSelect(count > 0 ? [] : "all")}
      />
    </View>
  );
}
