import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Dialog } from "@/components/common/Dialog";
import { Text } from "@/components/common/Text";
import { useDevice } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { shareLink } from "@/platform/share";

/** Sends one of the server's pages. Render `dialog`: it shows a link that could not be sent. */
export function useShareLink() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { notify } = useDevice();
  const [unsent, setUnsent] = useState<string | null>(null);
  const close = () => setUnsent(null);

  async function share(title: string, pageUrl: string): Promise<void> {
    // Messengers fetch a preview in no language, so the link names the sender's.
    const url = `${pageUrl}?lang=${language}`;
    const outcome = await shareLink(title, url);
    if (outcome === "copied") notify({ key: "share.copied", tone: "success" });
    if (outcome === "failed") setUnsent(url);
  }

  const dialog = (
    <Dialog visible={unsent !== null} title={t("share.copyByHand")} onClose={close}>
      <Card>
        <Text selectable>{unsent}</Text>
      </Card>
      <Button label={t("common.done")} onPress={close} />
    </Dialog>
  );
  return { share, dialog };
}
