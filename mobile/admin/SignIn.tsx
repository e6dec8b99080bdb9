import { useState } from "react";
import { useTranslation } from "react-i18next";
import { signInByCode } from "@/api/accounts";
import { reasonOf } from "@/api/client";
import { EmailCodeForm } from "@/components/account/EmailCodeForm";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { reloadAll, revokeToken, type Outcome } from "./data/requests";
import { useAdminSession } from "./data/session";

export function SignIn() {
  const { t } = useTranslation();
  const [outsider, setOutsider] = useState<string>();

  const verify = async (address: string, code: string): Outcome => {
    const result = await signInByCode(address, code);
    if (!result.ok && reasonOf(result.failure) !== "no_account") return result.failure;
    if (!result.ok || result.data.profile.role !== "reviewer") {
      if (result.ok) void revokeToken(result.data.token);
      setOutsider(address);
      return null;
    }
    const { token, profile } = result.data;
    const former = useAdminSession.getState().token;
    const reviewer = { user_id: profile.user_id, email: profile.email };
    void useAdminSession.update(() => ({ token, reviewer, hasEnded: false }));
    if (former) void revokeToken(former);
    reloadAll();
    return null;
  };

  if (!outsider) return <EmailCodeForm intro={t("admin.shell.signInIntro")} onCode={verify} />;
  return (
    <>
      <Text role="alert">{t("admin.shell.notReviewer", { email: outsider })}</Text>
      <Button label={t("account.changeEmail")} onPress={() => setOutsider(undefined)} />
    </>
  );
}
