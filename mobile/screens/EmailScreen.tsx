import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestCode } from "@/api/accounts";
import { reasonOf, type Failure } from "@/api/result";
import { AccountQuestion, type Question } from "@/components/account/AccountQuestion";
import { EmailCodeForm } from "@/components/account/EmailCodeForm";
import { PrivacyLinks } from "@/components/account/PrivacyLinks";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useApp, useSessionStatus, useUser } from "@/data/hooks";
import type { StackScreenProps } from "@/navigation/routes";

export function EmailScreen({ navigation, route }: StackScreenProps<"Email">) {
  const { t } = useTranslation();
  const { account, device } = useApp();
  const { api } = useUser();
  const hasEnded = useSessionStatus() === "ended";
  // A link can put anything in the parameter.
  const mode = route.params.mode === "sign_in" ? "sign_in" : "link";
  const [question, setQuestion] = useState<Question | null>(null);

  function finish(key: string): null {
    device.notify({ key, tone: "success" });
    navigation.goBack();
    return null;
  }

  async function verify(email: string, code: string, mayLink: boolean): Promise<Failure | null> {
    const result = await account.enterCode(email, code, mayLink);
    if (!result.ok) {
      if (hasEnded || reasonOf(result.failure) !== "no_account") return result.failure;
      setQuestion({ about: "noAccount", email, confirm: () => verify(email, code, true) });
      return null;
    }
    const outcome = result.data;
    if (outcome.status !== "existing_account") {
      return finish(outcome.status === "linked" ? "account.linked" : "account.signedIn");
    }
    const confirm = async () =>
      (await account.merge(outcome.merge_token)) ?? finish("account.signedIn");
    setQuestion({ about: "merge", email, confirm });
    return null;
  }

  return (
    <Screen header={<BackHeader title={t(`account.title.${mode}`)} />}>
      {question ? (
        <AccountQuestion question={question} onStartOver={() => setQuestion(null)} />
      ) : (
        <EmailCodeForm
          purpose={mode}
          intro={t(`account.intro.${mode}`)}
          onAddress={(email) => requestCode(api, email)}
          onCode={(email, code) => verify(email, code, mode === "link")}
        />
      )}
      <PrivacyLinks />
    </Screen>
  );
}
