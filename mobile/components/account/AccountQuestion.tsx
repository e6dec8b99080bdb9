import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { reasonOf, type Failure } from "@/api/result";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { FailureNote } from "./FailureNote";

export interface Question {
  about: "merge" | "noAccount" | "dropUnsent" | "deleteAccount";
  email: string;
  /** With "dropUnsent". */
  count?: number;
  confirm: () => Promise<Failure | null>;
}

const DESTRUCTIVE: Question["about"][] = ["dropUnsent", "deleteAccount"];
const NO_CODE_HELPS: unknown[] = ["merge_limit", "throwaway_email"];

/** None of these steps can be taken back, so each is asked about once the code has proved the address. */
export function AccountQuestion(props: { question: Question; onStartOver: () => void }) {
  const { about, confirm, ...values } = props.question;
  const { t } = useTranslation();
  const { mutate, data: failure, isPending } = useMutation({ mutationFn: confirm });
  const isRefused = failure?.kind === "refused" || failure?.kind === "unauthorized";
  const needsNewCode = isRefused && !NO_CODE_HELPS.includes(reasonOf(failure));
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t(`account.${about}.title`)}
      </Text>
      <Text tone="muted">{t(`account.${about}.body`, values)}</Text>
      <FailureNote failure={failure} />
      {!isRefused && (
        <Button
          label={t(`account.${about}.confirm`)}
          size="lg"
          tone={DESTRUCTIVE.includes(about) ? "danger" : undefined}
          loading={isPending}
          onPress={() => mutate()}
        />
      )}
      <Button
        label={t(needsNewCode ? "account.resend" : "account.changeEmail")}
        variant={needsNewCode ? "filled" : "ghost"}
        disabled={isPending}
        onPress={props.onStartOver}
      />
    </>
  );
}
