import type { Venue } from "@pulse/domain/schemas/venues";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { listsHolding, unsaveEverywhere, type List } from "@/stores/lists";

/** Removes a bookmark, asking first if that takes the venue out of lists. Render the `question`. */
export function useUnsave(): { unsave: (venue: Venue) => void; question: ReactNode } {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<{ venue: Venue; lists: List[] } | null>(null);

  const unsave = (venue: Venue) => {
    const lists = listsHolding(venue);
    if (lists.length > 0) setAsked({ venue, lists });
    else void unsaveEverywhere(venue);
  };
  const question = asked && (
    <ConfirmDialog
      visible
      title={t("saved.unsaveTitle", { name: asked.venue.name })}
      message={t("saved.unsaveBody", { count: asked.lists.length, title: asked.lists[0]?.title })}
      confirmLabel={t("saved.unsave")}
      tone="danger"
      onConfirm={() => {
        setAsked(null);
        void unsaveEverywhere(asked.venue);
      }}
      onCancel={() => setAsked(null)}
    />
  );
  return { unsave, question };
}
