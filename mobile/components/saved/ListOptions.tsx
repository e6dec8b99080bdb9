import type { UserList } from "@pulse/domain/schemas/lists";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { useUser } from "@/data/hooks";
import { TitleDialog } from "./TitleDialog";

export function ListOptions({ list }: { list: UserList }) {
  const { t } = useTranslation();
  const { lists } = useUser();
  const navigation = useNavigation();
  const [step, setStep] = useState<"choose" | "rename" | "delete" | null>(null);
  const close = () => setStep(null);
  const remove = () => {
    navigation.navigate("Tabs", { screen: "Saved" }, { pop: true });
    void lists.delete(list.id);
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("saved.options")}
        onPress={() => setStep("choose")}
      />
      {/* The dialogs open over the sheet: iOS cannot show one while another is closing. */}
      <Sheet visible={step !== null} title={list.title} onClose={close}>
        <Card rows>
          <Row
            icon="pencil-outline"
            title={t("saved.rename")}
            trailing={null}
            onPress={() => setStep("rename")}
          />
          <Row
            icon="trash-outline"
            tone="danger"
            title={t("saved.delete")}
            trailing={null}
            onPress={() => setStep("delete")}
          />
        </Card>
        {step === "rename" && (
          <TitleDialog
            title={list.title}
            onSubmit={(title) => lists.rename(list.id, title)}
            onClose={close}
          />
        )}
        <ConfirmDialog
          visible={step === "delete"}
          title={t("saved.deleteTitle", { title: list.title })}
          message={t(list.share_token === null ? "saved.deleteBody" : "saved.deleteSharedBody")}
          confirmLabel={t("saved.delete")}
          tone="danger"
          onConfirm={remove}
          onCancel={close}
        />
      </Sheet>
    </>
  );
}
