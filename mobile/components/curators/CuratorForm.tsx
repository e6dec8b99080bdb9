import { MAX_CURATOR_LIST_VENUES, TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { tidyText } from "@pulse/domain/rules/names";
import type { City } from "@pulse/domain/schemas/cities";
import type { CuratorList } from "@pulse/domain/schemas/curators";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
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
import { TermsNote } from "@/components/share/TermsNote";
import { useDevice, useMine } from "@/data/hooks";
import { failureText } from "@/i18n/failureText";
import { StatusTag } from "./StatusTag";
import { useCuratorForm } from "./useCuratorForm";
import { fingerprint, useStoredList } from "./useStoredList";

const max = MAX_CURATOR_LIST_VENUES;

export function CuratorForm({ city, opened }: { city: City; opened?: CuratorList }) {
  const { t } = useTranslation();
  const { notify } = useDevice();
  const saved = useMine((mine) => mine.saved);
  const [isPicking, setIsPicking] = useState(false);
  const stored = useStoredList(city.slug, opened);
  const { list, write, sending, failure, isDeleted } = stored;
  const { control, handleSubmit, reset, setVenues, typed } = useCuratorForm(stored.content);
  const { intro, venues } = typed;

  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  // An effect, so that the guard against leaving has been lifted by then.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const add = (venue: Venue) =>
    venues.length < max
      ? setVenues([...venues, venue])
      : notify({ key: "refusals.list_full", values: { listVenues: max }, tone: "error" });
  const remove = (venue: Venue) => setVenues(venues.filter(({ id }) => id !== venue.id));
  const button = (type: CuratorList["status"] | "unpublish", label: string) => ({
    label: t(`curators.editor.${label}`),
    loading: sending === type,
    disabled: sending !== null && sending !== type,
    onPress: () =>
      type === "unpublish"
        ? write({ type })
        : handleSubmit((content) => write({ type, content }))(),
  });

  const isPublished = stored.status === "published";
  const mayHaveArrived = failure?.kind === "unreachable" || failure?.kind === "server_error";
  const footer = stored.isChangedElsewhere ? (
    <>
      <Text role="alert" variant="caption" tone="warning">
        {t("curators.editor.changedElsewhere")}
      </Text>
      <ButtonPair
        other={{
          label: t("curators.editor.openStored"),
          onPress: () => (reset(stored.content), stored.acknowledge()),
        }}
        main={{ label: t("curators.editor.keepMine"), onPress: stored.acknowledge }}
      />
    </>
  ) : (
    <>
      {failure && (
        <Text role="alert" variant="caption" tone="danger">
          {t(`curators.editor.${mayHaveArrived ? "unconfirmed" : "notStored"}`, {
            why: failureText(failure),
          })}
        </Text>
      )}
      <ButtonPair
        other={isPublished ? button("unpublish", "unpublish") : button("draft", "saveDraft")}
        main={button("published", isPublished ? "saveChanges" : "publish")}
      />
    </>
  );
  const fields = (
    <>
      {list?.taken_down && <Text tone="warning">{t("refusals.taken_down")}</Text>}
      <FormField control={control} name="title" label={t("saved.listTitle")} />
      <FormField
        control={control}
        name="intro"
        label={t("curators.editor.intro")}
        multiline
        hint={t("curators.editor.introHint", {
          length: Array.from(tidyText(intro)).length,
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
      header={<BackHeader title={t("curators.editor.title")} actions={<StatusTag list={list} />} />}
      footer={footer}
    >
      <SortableVenues
        venues={venues}
        onReorder={setVenues}
        onRemove={remove}
        above={fields}
        below={
          <>
            <Button
              label={t("saved.addVenues")}
              icon="add"
              variant="outline"
              onPress={() => setIsPicking(true)}
            />
            {!isPublished && <TermsNote />}
            {list && !isPublished && (
              <Button
                label={t("curators.editor.delete")}
                variant="ghost"
                tone="danger"
                loading={sending === "delete"}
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
        onConfirm={() => (setIsDeleting(false), write({ type: "delete" }))}
        onCancel={() => setIsDeleting(false)}
      />
      <LeaveGuard hasChanges={!isDeleted && fingerprint(typed) !== fingerprint(stored.content)} />
    </Screen>
  );
}
