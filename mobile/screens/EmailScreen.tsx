import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestCode } from "@/api/accounts";
import type { Failure } from "@/api/result";
import { EmailCodeForm } from "@/components/account/EmailCodeForm";
import { MergeQuestion, type MergeOffer } from "@/components/account/MergeQuestion";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useApp, useUser } from "@/data/hooks";
import type { StackScreenProps } from "@/navigation/routes";

export function EmailScreen({ navigation, route }: StackScreenProps<"Email">) {
  const { t } = useTranslation();
  const { account, device } = useApp();
  const { api } = useUser();
  // A link can put anything in the parameter.
  const mode = route.params.mode === "sign_in" ? "sign_in" : "link";
  const [offer, setOffer] = useState<MergeOffer | null>(null);

  const finish = (key: string) => {
    device.notify({ key, tone: "success" });
    navigation.popTo("Tabs");
  };
  const onCode = async (email: string, code: string): Promise<Failure | null> => {
    const result = await account.enterCode(email, code);
    if (!result.ok) return result.failure;
    const outcome = result.data;
    if (outcome.status === "existing_account") setOffer({ email, token: outcome.merge_token });
    else if (outcome.status === "signed_in") finish("account.signedIn");
    else finish(mode === "link" ? "account.linked" : "account.linkedInstead");
    return null;
  };

  return (
    <Screen header={<BackHeader title={t(`account.title.${mode}`)} />}>
      {offer ? (
        <MergeQuestion
          offer={offer}
          onMerged={() => finish("account.signedIn")}
          onStartOver={() => setOffer(null)}
        />
      ) : (
        <EmailCodeForm
          intro={t(`account.intro.${mode}`)}
          onAddress={(email) => requestCode(api, email)}
          onCode={onCode}
        />
      )}
    </Screen>
  );
}
