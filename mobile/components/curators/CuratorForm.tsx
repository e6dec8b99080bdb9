import { MAX_CURATOR_LIST_VENUES, TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { tidyText } from "@pulse/domain/rules/names";
import type { City } from "@pulse/domain/schemas/cities";
import type { CuratorList } from "@pulse/domain/schemas/curators";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { reasonOf } from "@/api/result";
import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { FormField } from "@/components/common/FormField";
import { LeaveGuard } from "@/components/common/LeaveGuard";
import { SectionTitle } from "@/components/common/SectionTitle";
import { Text } from "@/components/common/Text";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { ButtonPair } from "@/components/saved/ButtonPair";
import { SortableVenues } from "@/components/saved/SortableVenues";
import { VenuePicker } from "@/components/saved/VenuePicker";
import { useDevice, useMine } from "@/data/hooks";
import { failureText } from "@/i18n/failureText";
import { StatusTag } from "./StatusTag";
import { useCuratorForm } from "./useCuratorForm";

const max = MAX_CURATOR_LIST_VENUES;

interface CuratorFormProps {
  city: City;
  list?: CuratorList;
  /** Starts again from the server's copy. */
  onReopen: (id: string) => void;
}

export function CuratorForm({ city, list, onReopen }: CuratorFormProps) {
  const { t } = useTranslation();
  const { notify } = useDevice();
  const saved = useMine((mine) => mine.saved);
  const [isPicking, setIsPicking] = useState(false);
  const form = useCuratorForm(city.slug, list);
  const { control, venues, setVenues, sending, failure } = form;

  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  // An effect, so that the guard against leaving has been lifted by then.
  useEffect(() => {
    if (form.isDeleted) navigation.goBack();
  }, [form.isDeleted, navigation]);

  const add = (venue: Venue) =>
    venues.length < max
      ? setVenues([...venues, venue])
      : notify({ key: "refusals.list_full", values: { listVenues: max }, tone: "error" });
  const remove = (venue: Venue) => setVenues(venues.filter(({ id }) => id !== venue.id));
  const button = (status: CuratorList["status"], label: string) => ({
    label: t(`curators.editor.${label}`),
    loading: sending === status,
    disabled: sending !== null && sending !== status,
    onPress: () => form.storeAs(status),
  });

  const isPublished = form.status === "published";
  const footer = (
    <>
      {failure ? (
        <Text role="alert" variant="caption" tone="danger">
          {t("curators.editor.notStored", { why: failureText(failure) })}
        </Text>
      ) : null}
      {failure && reasonOf(failure) === "changed_meanwhile" && (
        <Button
          label={t("curators.editor.openStored")}
          variant="outline"
          size="sm"
          onPress={() => onReopen(form.id)}
        />
      )}
      <ButtonPair
        other={
          isPublished
            ? { ...button("draft", "unpublish"), onPress: form.unpublish }
            : button("draft", "saveDraft")
        }
        main={button("published", isPublished ? "saveChanges" : "publish")}
      />
    </>
  );
  const fields = (
    <>
      <FormField control={control} name="title" label={t("saved.listTitle")} />
      <FormField
        control={control}
        name="intro"
        label={t("curators.editor.intro")}
        multiline
        hint={t("curators.editor.introHint", {
          length: Array.from(tidyText(form.intro)).length,
          max: TEXT_LENGTHS.curatorIntro.max,
        })}
      />
      <SectionTitle>
        {t("curators.editor.venues", { city: city.name, length: venues.length, max })}
      </SectionTitle>
    </>
  );
  return (
    <Screen
      testID="curator-editor"
      scroll={false}
      padded={false}
      header={
        <BackHeader
          title={t("curators.editor.title")}
          actions={<StatusTag status={form.status} />}
        />
      }
      footer={footer}
    >
      <SortableVenues
        venues={venues}
        onReorder={setVenues}
        onRemove={remove}
        above={fields}
        below={
          <>
            {" "}
            <Button
              label={t("saved.addVenues")}
              icon="add"
              variant="outline"
              onPress={() => setIsPicking(true)}
            />
            {form.isStored && !isPublished && (
              <Button
                label={t("curators.editor.delete")}
                variant="ghost"
                tone="danger"
                loading={sending === "deleted"}
                onPress={() => setIsDeleting(true)}
              />
            )}
          </>
        }
      />
      {isPicking && (
        <VenuePicker
          cities={[city]}
          firstCity={city.slug}
          offered={saved.filter((venue) => venue.city === city.slug)}
          chosen={venues}
          onAdd={add}
          onRemove={remove}
          onClose={() => setIsPicking(false)}
        />
      )}
      <ConfirmDialog
        visible={isDeleting}
        title={t("curators.editor.deleteTitle")}
        message={t("curators.editor.deleteBody")}
        confirmLabel={t("curators.editor.delete")}
        tone="danger"
        onConfirm={() => (setIsDeleting(false), void form.remove())}
        onCancel={() => setIsDeleting(false)}
      />
      <LeaveGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
