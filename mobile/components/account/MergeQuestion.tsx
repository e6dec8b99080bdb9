import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { useApp } from "@/data/hooks";
import { FailureNote } from "./FailureNote";
import { useAttempt } from "./useAttempt";

export interface MergeOffer {
  email: string;
  token: string;
}

interface MergeQuestionProps {
  offer: MergeOffer;
  onMerged: () => void;
  onStartOver: () => void;
}

export function MergeQuestion({ offer, onMerged, onStartOver }: MergeQuestionProps) {
  const { t } = useTranslation();
  const { account } = useApp();
  const { isBusy, failure, attempt } = useAttempt();
  const needsNewCode = failure?.kind === "refused" || failure?.kind === "unauthorized";
  const merge = () =>
    attempt(async () => {
      const outcome = await account.merge(offer.token);
      if (!outcome) onMerged();
      return outcome;
    });

  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t("account.merge.title")}
      </Text>
      <Text tone="muted">{t("account.merge.body", { email: offer.email })}</Text>
      <FailureNote failure={failure} />
      {!needsNewCode && (
        <Button label={t("account.merge.confirm")} size="lg" loading={isBusy} onPress={merge} />
      )}
      <Button
        label={t(needsNewCode ? "account.resend" : "account.changeEmail")}
        variant={needsNewCode ? "filled" : "ghost"}
        disabled={isBusy}
        onPress={onStartOver}
      />
    </>
  );
}
