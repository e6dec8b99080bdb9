import type { Crowd, Identity } from "@pulse/domain/schemas/review";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { review } from "@/admin/data/requests";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { useLanguage } from "@/i18n";
import { formatMoment, formatNumber } from "@/i18n/format";
import { ActionButton } from "./ActionButton";
import { CategoryThumbnail } from "./CategoryThumbnail";
import { Entry } from "./Entry";

export function useIdentityText(): (identity: Identity) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ is_anonymous, trust, created_at }) =>
    t(is_anonymous ? "admin.identity.anonymous" : "admin.identity.linked", {
      trust: formatNumber(trust, language, 1),
      time: formatMoment(created_at, language),
    });
}

export function BlockButton({ identities }: { identities: Identity[] }) {
  const { t } = useTranslation();
  const count = identities.length;
  if (count === 1 && identities[0]!.blocked) {
    const lift = () => review.delete(`/blocks/${identities[0]!.user_id}`);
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
      act={() => review.post("/blocks", { user_ids: identities.map(({ user_id }) => user_id) })}
    />
  );
}

export function IdentityEntry({ identity }: { identity: Identity }) {
  const describe = useIdentityText();
  return (
    <Entry
      title={identity.user_id}
      details={[describe(identity)]}
      actions={<BlockButton identities={[identity]} />}
    />
  );
}

/** A venue, why it is listed, and on request the identities behind that. */
export function CrowdEntry(props: { crowd: Crowd; why: string; action?: ReactNode }) {
  const { venue, identities, identity_count } = props.crowd;
  const { t } = useTranslation();
  const { whereabouts } = useDirectory();
  const [isOpen, setIsOpen] = useState(false);
  const isCut = identities.length < identity_count;
  return (
    <Entry
      title={venue.name}
      leading={<CategoryThumbnail slug={venue.category} />}
      details={[
        whereabouts(venue),
        props.why,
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
          {props.action}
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
