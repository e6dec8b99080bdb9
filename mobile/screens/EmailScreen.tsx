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

const MODES = ["link", "sign_in", "delete"] as const;

export function EmailScreen({ navigation, route }: StackScreenProps<"Email">) {
  const { t } = useTranslation();
  const { account, device } = useApp();
  const { api } = useUser();
  const hasEnded = useSessionStatus() === "ended";
  // A link can put anything in the parameter.
  const mode = MODES.find((one) => one === route.params.mode) ?? "sign_in";
  const [question, setQuestion] = useState<Question | null>(null);

  function finish(key: string): null {
    device.notify({ key, tone: "success" });
    navigation.goBack();
    return null;
  }

  function ask(asked: Question): null {
    setQuestion(asked);
    return null;
  }

  async function verify(email: string, code: string, purpose = mode): Promise<Failure | null> {
    const result = await account.enterCode(email, code, purpose);
    if (!result.ok) {
      const canLink = mode === "sign_in" && !hasEnded && reasonOf(result.failure) === "no_account";
      if (!canLink) return result.failure;
      return ask({ about: "noAccount", email, confirm: () => verify(email, code, "link") });
    }
    const answer = result.data;
    if (answer.status === "linked") return finish("account.linked");
    if (answer.status === "existing_account") {
      const confirm = async () =>
        (await account.merge(answer.merge_token)) ?? finish("account.signedIn");
      return ask({ about: "merge", email, confirm });
    }
    if (mode === "delete") {
      const confirm = async () =>
        (await account.deleteAccount(answer)) ?? finish("account.erase.done");
      return ask({ about: "deleteAccount", email: answer.profile.email!, confirm });
    }
    const confirm = () => account.signIn(answer).then(() => finish("account.signedIn"));
    const count = account.lostBySignIn(answer.profile);
    return count > 0 ? ask({ about: "dropUnsent", email, count, confirm }) : confirm();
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
          onCode={verify}
        />
      )}
      <PrivacyLinks />
    </Screen>
  );
}
