import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { useMine, useUser } from "@/data/hooks";
import { holds } from "@/data/user/mine";
import { Checkable } from "../common/Checkable";
import { NewListButton } from "./NewListButton";
import { useUnsave } from "./useUnsave";

interface SaveToListSheetProps {
  venue: Venue;
  visible: boolean;
  onClose: () => void;
}

export function SaveToListSheet({ venue, visible, onClose }: SaveToListSheetProps) {
  const { t } = useTranslation();
  const user = useUser();
  const lists = useMine((mine) => mine.lists);
  const saved = useMine((mine) => mine.saved);
  const { unsave, question } = useUnsave();

  const choices = [
    {
      id: "saved",
      title: t("saved.all"),
      venues: saved,
      add: () => user.vote(venue, "save"),
      remove: () => unsave(venue),
    },
    ...lists.map((list) => ({
      ...list,
      add: () => user.lists.add(list.id, venue),
      remove: () => user.lists.remove(list.id, venue),
    })),
  ];
  return (
    <Sheet
      visible={visible}
      title={t("venue.saveToList")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Card rows>
        {choices.map((choice) => {
          const isIn = holds(choice.venues, venue);
          return (
            <Checkable
              key={choice.id}
              label={choice.title}
              isChecked={isIn}
              onToggle={isIn ? choice.remove : choice.add}
            >
              <Row
                title={choice.title}
                subtitle={t("saved.venues", { count: choice.venues.length })}
              />
            </Checkable>
          );
        })}
      </Card>
      <NewListButton variant="outline" onCreated={(id) => user.lists.add(id, venue)} />
      {question}
    </Sheet>
  );
}
