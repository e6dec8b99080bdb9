import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/common/IconButton";
import { toggleState } from "@/components/common/toggleState";
import { useIsSaved, useUser } from "@/data/hooks";
import { useUnsave } from "./useUnsave";

export function BookmarkButton({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { vote } = useUser();
  const isSaved = useIsSaved(venue.id);
  const { unsave, question } = useUnsave();
  if (venue.status === "hidden" && !isSaved) return null;
  return (
    <>
      <IconButton
        icon={isSaved ? "bookmark" : "bookmark-outline"}
        label={t("saved.save", { name: venue.name })}
        variant="ghost"
        tone="primary"
        {...toggleState(isSaved)}
        onPress={() => (isSaved ? unsave(venue) : void vote(venue, "save"))}
      />
      {question}
    </>
  );
}
