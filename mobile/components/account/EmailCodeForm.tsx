import { CODE, CODE_PATTERN, EMAIL_PATTERN, MAX_EMAIL_LENGTH } from "@pulse/domain/rules/codes";
import { MINUTE } from "@pulse/domain/rules/time";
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
import { useAttempt } from "./useAttempt";

const EMAIL_RULE = string()
  .defined()
  .trim()
  .max(MAX_EMAIL_LENGTH, "account.badEmail")
  .matches(EMAIL_PATTERN, "account.badEmail");
const CODE_RULE = string()
  .defined()
  .transform((typed: string) => typed.replace(/\s/g, ""))
  .matches(CODE_PATTERN, "account.badCode");

function ResendButton({ send }: { send: () => Promise<Failure | null> }) {
  const { t } = useTranslation();
  const { isBusy, failure, attempt } = useAttempt();
  return (
    <>
      <Button
        label={t("account.resend")}
        variant="outline"
        loading={isBusy}
        onPress={() => attempt(send)}
      />
      <FailureNote failure={failure} />
    </>
  );
}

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
  const [codesSent, setCodesSent] = useState(email ? 1 : 0);
  const [isHeld, setIsHeld] = useState(false);

  const send = async (address: string): Promise<Failure | null> => {
    const result = await onAddress(address);
    // Having asked too often must not shut out someone who holds a good code.
    if (!result.ok && (codesSent > 0 || result.failure.kind !== "rate_limited"))
      return result.failure;
    awaitedCode.remember(address, purpose);
    setEmail(address);
    setIsHeld(!result.ok);
    setCodesSent((count) => count + 1);
    return null;
  };
  const verify = async (code: string): Promise<Failure | null> => {
    const failure = await onCode(email, code);
    if (!failure) awaitedCode.forget();
    return failure;
  };
  const startOver = () => {
    awaitedCode.forget();
    setCodesSent(0);
  };

  if (codesSent === 0) {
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
          onSubmit={send}
        />
      </View>
    );
  }
  return (
    <View style={{ gap: space.md }}>
      <Text role="status">
        {t(isHeld ? "account.held" : codesSent > 1 ? "account.sentAgain" : "account.sent", {
          email,
        })}
      </Text>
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
      <ResendButton send={() => send(email)} />
      <Button label={t("account.changeEmail")} variant="ghost" onPress={startOver} />
    </View>
  );
}
