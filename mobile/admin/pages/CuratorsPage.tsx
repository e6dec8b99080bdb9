import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import type { Curator, CuratorName } from "@pulse/domain/schemas/review";
import { useTranslation } from "react-i18next";
import { requiredField, textField } from "@/admin/forms/fields";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Entry } from "@/admin/parts/Entry";
import { AddButton, FormButton } from "@/admin/forms/FormHost";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";

const DISPLAY_NAME = textField("display_name", TEXT_LENGTHS.displayName);

function CuratorEntry({ curator }: { curator: Curator }) {
  const { email, user_id, published_lists } = curator;
  const { t } = useTranslation();
  const { api } = useAdmin();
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
              submit: (values: CuratorName) => api.curators.rename(user_id, values),
            }}
          />
          <ActionButton
            label={t("admin.curators.revoke")}
            tone="danger"
            confirm={{
              title: t("admin.curators.revokeTitle", { name }),
              message: t("admin.curators.revokeBody"),
            }}
            act={() => api.curators.revoke(user_id)}
          />
        </>
      }
    />
  );
}

export function CuratorsPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  return (
    <Page
      name="curators"
      action={
        <AddButton
          form={{
            title: t("admin.curators.add"),
            fields: [{ ...requiredField("email"), inputMode: "email" }, DISPLAY_NAME],
            submit: api.curators.add,
          }}
        />
      }
    >
      <PagedList
        name="curators"
        list={api.curators.list}
        keyOf={({ user_id }) => user_id}
        empty={t("admin.curators.empty")}
      >
        {(curator) => <CuratorEntry curator={curator} />}
      </PagedList>
    </Page>
  );
}
