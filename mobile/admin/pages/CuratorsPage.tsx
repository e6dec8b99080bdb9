import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import type { Curator } from "@pulse/domain/schemas/review";
import { useTranslation } from "react-i18next";
import { requiredField, textField } from "@/admin/data/fields";
import { review } from "@/admin/data/requests";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Entry } from "@/admin/parts/Entry";
import { AddButton, FormButton } from "@/admin/parts/FormDialog";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";

const DISPLAY_NAME = textField("display_name", TEXT_LENGTHS.displayName);

function CuratorEntry({ curator }: { curator: Curator }) {
  const { email, user_id, published_lists } = curator;
  const { t } = useTranslation();
  const name = curator.display_name ?? user_id;
  return (
    <Entry
      title={name}
      details={[`${email} · ${t("admin.curators.lists", { count: published_lists })}`]}
      actions={
        <>
          <FormButton
            label={t("admin.form.edit")}
            form={{
              title: name,
              fields: [DISPLAY_NAME],
              initial: curator,
              submit: (values) => review.put("/curators", { ...values, email }),
            }}
          />
          <ActionButton
            label={t("admin.curators.revoke")}
            tone="danger"
            confirm={{
              title: t("admin.curators.revokeTitle", { name }),
              message: t("admin.curators.revokeBody"),
            }}
            act={() => review.delete(`/curators/${user_id}`)}
          />
        </>
      }
    />
  );
}

export function CuratorsPage() {
  const { t } = useTranslation();
  return (
    <Page
      name="curators"
      action={
        <AddButton
          form={{
            title: t("admin.curators.add"),
            fields: [{ ...requiredField("email"), inputMode: "email" }, DISPLAY_NAME],
            submit: (values) => review.put("/curators", values),
          }}
        />
      }
    >
      <PagedList path="/review/curators" empty={t("admin.curators.empty")}>
        {(curator: Curator) => <CuratorEntry key={curator.user_id} curator={curator} />}
      </PagedList>
    </Page>
  );
}
