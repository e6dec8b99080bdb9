import type { UserList } from "@pulse/domain/schemas/lists";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useUser } from "@/data/hooks";
import { holds } from "@/data/user/mine";

/** Removes a bookmark, asking first if that takes the venue out of lists. Render the `question`. */
export function useUnsave(): { unsave: (venue: Venue) => void; question: ReactNode } {
  const { t } = useTranslation();
  const user = useUser();
  const [asked, setAsked] = useState<{ venue: Venue; lists: UserList[] } | null>(null);

  const unsave = (venue: Venue) => {
    const lists = user.mine.getState().lists.filter((list) => holds(list.venues, venue));
    if (lists.length > 0) setAsked({ venue, lists });
    else void user.unsave(venue);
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
        void user.unsave(asked.venue);
      }}
      onCancel={() => setAsked(null)}
    />
  );
  return { unsave, question };
}
