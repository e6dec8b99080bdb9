import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmailCodeForm } from "@/components/account/EmailCodeForm";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { useAdmin } from "./data/hooks";

export function SignIn() {
  const { t } = useTranslation();
  const { session } = useAdmin();
  const [outsider, setOutsider] = useState<string>();

  const verify = async (email: string, code: string) => {
    const outcome = await session.signIn(email, code);
    if (outcome === "not_a_reviewer") setOutsider(email);
    return typeof outcome === "string" ? null : outcome;
  };

  if (!outsider)
    return (
      <EmailCodeForm
        purpose="admin"
        intro={t("admin.shell.signInIntro")}
        onAddress={session.requestCode}
        onCode={verify}
      />
    );
  return (
    <>
      <Text role="alert">{t("admin.shell.notReviewer", { email: outsider })}</Text>
      <Button label={t("account.changeEmail")} onPress={() => setOutsider(undefined)} />
    </>
  );
}
