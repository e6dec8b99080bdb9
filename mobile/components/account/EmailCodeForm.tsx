import { CODE, CODE_PATTERN, EMAIL_PATTERN, MAX_EMAIL_LENGTH } from "@pulse/domain/rules/codes";
import { MINUTE } from "@pulse/domain/rules/time";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { string } from "yup";
import type { Failure, Result } from "@/api/result";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import type { CodePurpose } from "@/data/awaitedCode";
import { useDevice } from "@/data/hooks";
import { space } from "@/theme/tokens";
import { FailureNote } from "./FailureNote";
import { OneFieldForm } from "./OneFieldForm";

const EMAIL_RULE = string()
  .defined()
  .trim()
  .max(MAX_EMAIL_LENGTH, "account.badEmail")
  .matches(EMAIL_PATTERN, "account.badEmail");
const CODE_RULE = string()
  .defined()
  .transform((typed: string) => typed.replace(/\s/g, ""))
  .matches(CODE_PATTERN, "account.badCode");

/** Having asked too often must not shut out someone who holds a good code. Wrong tries do. */
const askedTooOften = (failure: Failure): boolean =>
  failure.kind === "rate_limited" && failure.refusal.field !== "code";

interface EmailCodeFormProps {
  purpose: CodePurpose;
  /** Shown above the address field. */
  intro?: string;
  /** Has a code mailed to the address. */
  onAddress: (email: string) => Promise<Result<unknown>>;
  /** Checks the code with the server. Resolves to the failure to show, or null on success. */
  onCode: (email: string, code: string) => Promise<Failure | null>;
}

/** Asks for an address, has a code mailed to it, and asks for that code. */
export function EmailCodeForm({ purpose, intro, onAddress, onCode }: EmailCodeFormProps) {
  const { t } = useTranslation();
  const { awaitedCode } = useDevice();
  const [email, setEmail] = useState(() => {
    const asked = awaitedCode.current();
    return asked && (asked.purpose === "admin") === (purpose === "admin") ? asked.email : "";
  });
  const [hasAsked, setHasAsked] = useState(email !== "");
  const [codesSent, setCodesSent] = useState(0);

  const sending = useMutation({
    networkMode: "always",
    async mutationFn(address: string): Promise<Failure | null> {
      const result = await onAddress(address);
      if (result.ok || askedTooOften(result.failure)) {
        awaitedCode.remember(address, purpose);
        setEmail(address);
        setHasAsked(true);
      }
      if (!result.ok) return result.failure;
      setCodesSent((count) => count + 1);
      return null;
    },
  });
  const verify = async (code: string): Promise<Failure | null> => {
    const failure = await onCode(email, code);
    if (!failure) awaitedCode.forget();
    return failure;
  };
  const startOver = () => {
    awaitedCode.forget();
    setHasAsked(false);
    setCodesSent(0);
  };

  if (!hasAsked) {
    return (
      <View style={{ gap: space.md }}>
        {intro ? <Text tone="muted">{intro}</Text> : null}
        <OneFieldForm
          label={t("account.email")}
          defaultValue={email}
          inputMode="email"
          autoComplete="email"
          rule={EMAIL_RULE}
          submitLabel={t("account.sendCode")}
          onSubmit={sending.mutateAsync}
        />
      </View>
    );
  }
  const sent = codesSent > 1 ? "account.sentAgain" : "account.sent";
  const unsent = sending.data ? "account.notSent" : "account.enterCode";
  const status = sending.data === null ? sent : unsent;
  return (
    <View style={{ gap: space.md }}>
      <Text role="status">{t(status, { email })}</Text>
      <FailureNote failure={sending.data} />
      {sending.data && askedTooOften(sending.data) && (
        <Text>{t("account.enterCode", { email })}</Text>
      )}
      <OneFieldForm
        key={codesSent}
        label={t("account.code")}
        hint={t("account.codeHint", { digits: CODE.digits, minutes: CODE.lifetime / MINUTE })}
        inputMode="numeric"
        autoComplete="one-time-code"
        rule={CODE_RULE}
        submitLabel={t("account.verify")}
        onSubmit={verify}
      />
      <Button
        label={t("account.resend")}
        variant="outline"
        loading={sending.isPending}
        onPress={() => sending.mutate(email)}
      />
      <Button label={t("account.changeEmail")} variant="ghost" onPress={startOver} />
    </View>
  );
}
