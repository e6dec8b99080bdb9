import type { Identity } from "@pulse/domain/schemas/review-fraud";
import type { Venue } from "@pulse/domain/schemas/venues";
import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry, HasLeft, type EntryProps } from "@/admin/parts/Entry";
import { Button } from "@/components/common/Button";
import { Tag } from "@/components/common/Tag";
import { IdentityPicker, idsOf } from "./IdentityPicker";

interface SuspectsProps<One extends Identity> extends EntryProps {
  suspects: { identities: One[]; identity_count: number };
  /** What one of them did. */
  describe?: (identity: One) => string;
}

/** A row about some identities, which shows them on request, and blocks all or some of them. */
export function SuspectsEntry<One extends Identity>({
  suspects,
  describe,
  ...entry
}: SuspectsProps<One>) {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const hasLeft = use(HasLeft);
  const [isOpen, setIsOpen] = useState(false);
  const [chosen, setChosen] = useState<string[]>();
  // A row that has left its list is not read again, so it keeps track of its own blocks.
  const [ownBlocks, setOwnBlocks] = useState<Record<string, boolean>>({});
  const identities = suspects.identities.map((one) =>
    hasLeft ? { ...one, blocked: ownBlocks[one.user_id] ?? one.blocked } : one
  );
  const picked = identities.filter(({ user_id }) => chosen?.includes(user_id) ?? true);
  const toBlock = idsOf(picked.filter(({ blocked }) => !blocked));
  const toLift = idsOf(picked.filter(({ blocked }) => blocked));
  const blockedCount = identities.filter(({ blocked }) => blocked).length;

  const setBlocked = async (ids: string[], isBlocked: boolean) => {
    const result = await (isBlocked ? api.fraud.block(ids) : api.fraud.liftBlocks(ids));
    if (result.ok) {
      setOwnBlocks({ ...ownBlocks, ...Object.fromEntries(ids.map((id) => [id, isBlocked])) });
      setChosen(undefined);
    }
    return result;
  };

  return (
    <HasLeft value={hasLeft && !identities.some(({ user_id }) => ownBlocks[user_id])}>
      <Entry
        {...entry}
        tag={
          blockedCount > 0 && (
            <Tag
              label={t("admin.identity.blocked", { count: blockedCount })}
              icon="ban-outline"
              tone="danger"
            />
          )
        }
        details={[
          ...(entry.details ?? []),
          identities.length < suspects.identity_count &&
            t("admin.identity.first", { first: identities.length }),
        ]}
        actions={
          <>
            <Button
              label={t("admin.identity.show")}
              icon={isOpen ? "chevron-up" : "chevron-down"}
              variant="outline"
              size="sm"
              aria-expanded={isOpen}
              onPress={() => setIsOpen(!isOpen)}
            />
            {!hasLeft && entry.actions}
            {toLift.length > 0 && (
              <ActionButton
                label={t("admin.identity.lift", { count: toLift.length })}
                act={() => setBlocked(toLift, false)}
              />
            )}
            {blockedCount < identities.length && (
              <ActionButton
                label={t("admin.identity.block", { count: toBlock.length })}
                tone="danger"
                disabled={toBlock.length === 0}
                confirm={{
                  title: t("admin.identity.blockTitle", { count: toBlock.length }),
                  message: t("admin.identity.blockBody"),
                }}
                act={() => setBlocked(toBlock, true)}
                describe={() => t("admin.identity.blocked", { count: toBlock.length })}
              />
            )}
          </>
        }
      >
        {isOpen && (
          <IdentityPicker
            identities={identities}
            describe={describe}
            picked={idsOf(picked)}
            onPick={setChosen}
          />
        )}
      </Entry>
    </HasLeft>
  );
}

/** A venue, why it is listed, and the identities behind that. */
export function CrowdEntry<One extends Identity>(
  props: Omit<SuspectsProps<One>, "title"> & { suspects: { venue: Venue } }
) {
  const { venue } = props.suspects;
  const { describeVenue } = useDirectory();
  return (
    <SuspectsEntry
      {...props}
      title={venue.name}
      leading={<CategoryThumbnail slug={venue.category} />}
      details={[...(props.details ?? []), describeVenue(venue)]}
    />
  );
}
