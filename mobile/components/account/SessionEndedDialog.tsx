import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { useApp, useSessionStatus } from "@/data/hooks";
import { navigationRef } from "@/navigation/navigationRef";

function watchRoute(onChange: () => void): () => void {
  const stops = [
    navigationRef.addListener("ready", onChange),
    navigationRef.addListener("state", onChange),
  ];
  return () => stops.forEach((stop) => stop());
}

const currentRoute = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : null);

function Question() {
  const { t } = useTranslation();
  const { session } = useApp();
  const route = useSyncExternalStore(watchRoute, currentRoute);
  return (
    <Dialog
      visible={Boolean(route) && route !== "Email"}
      title={t("account.ended.title")}
      message={t("account.ended.body")}
      // A tap outside must not choose for the user.
      onClose={() => {}}
    >
      <Button
        label={t("account.ended.signIn")}
        onPress={() => navigationRef.navigate("Email", { mode: "sign_in" })}
      />
      <Button
        label={t("account.ended.afresh")}
        variant="outline"
        tone="danger"
        onPress={() => void session.startAfresh()}
      />
    </Dialog>
  );
}

/** Asks what to do after a 401. It steps aside while the user signs in. */
export function SessionEndedDialog() {
  const hasEnded = useSessionStatus() === "ended";
  return hasEnded ? <Question /> : null;
}
