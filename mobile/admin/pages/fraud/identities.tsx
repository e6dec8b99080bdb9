import type { Crowd, Identity } from "@pulse/domain/schemas/review-fraud";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry, type EntryProps } from "@/admin/parts/Entry";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { useLanguage } from "@/i18n";
import { formatMoment, formatNumber } from "@/i18n/format";

/** Enough of an id to know it again on another page. */
export const shortId = (id: string): string => id.slice(0, 8);

function BlockButton({ identities }: { identities: Identity[] }) {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const count = identities.length;
  const userIds = identities.map(({ user_id }) => user_id);
  if (count === 1 && identities[0]!.blocked) {
    const lift = () => api.fraud.liftBlock(userIds[0]!);
    return <ActionButton label={t("admin.identity.lift")} act={lift} />;
  }
  return (
    <ActionButton
      label={t("admin.identity.block", { count })}
      tone="danger"
      confirm={{
        title: t("admin.identity.blockTitle", { count }),
        message: t("admin.identity.blockBody"),
      }}
      act={() => api.fraud.block(userIds)}
    />
  );
}

export function IdentityEntry({ identity }: { identity: Identity }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const standing = t(identity.is_anonymous ? "admin.identity.anonymous" : "admin.identity.linked", {
    trust: formatNumber(identity.trust, language, 1),
    time: formatMoment(identity.created_at, language),
  });
  return (
    <Entry
      title={t("admin.identity.name", { id: shortId(identity.user_id) })}
      details={[standing]}
      actions={<BlockButton identities={[identity]} />}
    />
  );
}

type Suspects = Pick<Crowd, "identities" | "identity_count">;

/** A row about some identities, which shows them on request. */
export function SuspectsEntry({ suspects, ...entry }: EntryProps & { suspects: Suspects }) {
  const { identities, identity_count } = suspects;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isCut = identities.length < identity_count;
  return (
    <Entry
      {...entry}
      details={[
        ...(entry.details ?? []),
        isCut && t("admin.identity.first", { first: identities.length }),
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
          {entry.actions}
          <BlockButton identities={identities} />
        </>
      }
    >
      {isOpen && (
        <Card rows>
          {identities.map((identity) => (
            <IdentityEntry key={identity.user_id} identity={identity} />
          ))}
        </Card>
      )}
    </Entry>
  );
}

/** A venue, why it is listed, and the identities behind that. */
export function CrowdEntry(props: Pick<EntryProps, "actions"> & { crowd: Crowd; why: string[] }) {
  const { venue } = props.crowd;
  const { describeVenue } = useDirectory();
  return (
    <SuspectsEntry
      suspects={props.crowd}
      title={venue.name}
      leading={<CategoryThumbnail slug={venue.category} />}
      details={[describeVenue(venue), ...props.why]}
      actions={props.actions}
    />
  );
}
