import { useTranslation } from "react-i18next";
import { reasonOf, type Failure } from "@/api/result";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { FailureNote } from "./FailureNote";
import { useAttempt } from "./useAttempt";

export interface Question {
  /** Whether to join the address's account, or to give an address without one to this profile. */
  about: "merge" | "noAccount";
  email: string;
  confirm: () => Promise<Failure | null>;
}

/** Neither step can be taken back, so each is asked about once the code has proved the address. */
export function AccountQuestion(props: { question: Question; onStartOver: () => void }) {
  const { about, email, confirm } = props.question;
  const { t } = useTranslation();
  const { isBusy, failure, attempt } = useAttempt();
  const isRefused = failure?.kind === "refused" || failure?.kind === "unauthorized";
  const needsNewCode = isRefused && reasonOf(failure) !== "merge_limit";
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t(`account.${about}.title`)}
      </Text>
      <Text tone="muted">{t(`account.${about}.body`, { email })}</Text>
      <FailureNote failure={failure} />
      {!isRefused && (
        <Button
          label={t(`account.${about}.confirm`)}
          size="lg"
          loading={isBusy}
          onPress={() => attempt(confirm)}
        />
      )}
      <Button
        label={t(needsNewCode ? "account.resend" : "account.changeEmail")}
        variant={needsNewCode ? "filled" : "ghost"}
        disabled={isBusy}
        onPress={props.onStartOver}
      />
    </>
  );
}
