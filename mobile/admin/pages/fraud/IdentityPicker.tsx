import type { Identity } from "@pulse/domain/schemas/review-fraud";
import { useTranslation } from "react-i18next";
import { firstFew } from "@/admin/parts/Entry";
import { Card } from "@/components/common/Card";
import { Checkable } from "@/components/common/Checkable";
import { Row } from "@/components/common/Row";
import { useLanguage } from "@/i18n";
import { formatMoment, formatNumber } from "@/i18n/format";

/** Enough of an id to know it again on another page. */
export const shortId = (id: string): string => id.slice(0, 8);

export const shortIds = (ids: string[]): string => firstFew(ids.map(shortId));

export const idsOf = (identities: Identity[]): string[] => identities.map(({ user_id }) => user_id);

interface IdentityPickerProps<One> {
  identities: One[];
  describe?: (identity: One) => string;
  picked: string[];
  onPick: (userIds: string[]) => void;
}

export function IdentityPicker<One extends Identity>(props: IdentityPickerProps<One>) {
  const { identities, describe, picked, onPick } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const areAllPicked = picked.length === identities.length;
  return (
    <Card rows>
      {identities.length > 1 && (
        <Checkable
          label={t("admin.list.all")}
          isChecked={areAllPicked}
          onToggle={() => onPick(areAllPicked ? [] : idsOf(identities))}
        >
          <Row title={t("admin.list.all")} />
        </Checkable>
      )}
      {identities.map((identity) => {
        const { user_id, is_anonymous, trust, blocked, created_at } = identity;
        const name = t("admin.identity.name", { id: shortId(user_id) });
        const standing = [
          describe && name,
          t(is_anonymous ? "admin.identity.anonymous" : "admin.identity.linked"),
          blocked
            ? t("admin.identity.isBlocked")
            : t("admin.identity.trust", { trust: formatNumber(trust, language, 1) }),
          t("admin.identity.since", { time: formatMoment(created_at, language) }),
        ];
        const title = describe?.(identity) ?? name;
        const subtitle = standing.filter(Boolean).join(" · ");
        const isPicked = picked.includes(user_id);
        const toggle = () =>
          onPick(isPicked ? picked.filter((id) => id !== user_id) : [...picked, user_id]);
        return (
          <Checkable
            key={user_id}
            label={`${title}: ${subtitle}`}
            isChecked={isPicked}
            onToggle={toggle}
          >
            <Row title={title} subtitle={subtitle} tone={blocked ? "danger" : undefined} />
          </Checkable>
        );
      })}
    </Card>
  );
}
