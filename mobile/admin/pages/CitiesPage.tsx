import { REVIEW_LENGTHS } from "@pulse/domain/rules/review";
import type { ListedCity } from "@pulse/domain/schemas/cities";
import type { CityFields } from "@pulse/domain/schemas/review-catalogue";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { positionFields, requiredField, textField } from "@/admin/forms/fields";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Entry } from "@/admin/parts/Entry";
import { AddButton, FormButton } from "@/admin/forms/FormHost";
import { Page } from "@/admin/parts/Page";
import { Card } from "@/components/common/Card";
import { Tag } from "@/components/common/Tag";

const FIELDS = [
  textField("name", REVIEW_LENGTHS.cityName),
  ...positionFields("center_lat", "center_lng"),
];

function CityEntry({ city }: { city: ListedCity }) {
  const { slug, name, status, venue_count } = city;
  const { t } = useTranslation();
  const { api } = useAdmin();
  return (
    <Entry
      title={name}
      details={[
        [
          slug,
          t("admin.categories.venues", { count: venue_count }),
          `${city.center_lat}, ${city.center_lng}`,
        ].join(" · "),
      ]}
      tag={
        <Tag label={t(`admin.status.${status}`)} tone={status === "live" ? "success" : "warning"} />
      }
      actions={
        <>
          {status === "soon" && (
            <ActionButton
              label={t("admin.cities.launch")}
              tone="primary"
              confirm={{
                title: t("admin.cities.launchTitle", { name }),
                message: t(
                  venue_count > 0 ? "admin.cities.launchBody" : "admin.cities.launchEmpty",
                  { name }
                ),
              }}
              act={() => api.cities.launch(slug)}
            />
          )}
          {status === "live" && (
            <ActionButton
              label={t("admin.cities.unlaunch")}
              confirm={{
                title: t("admin.cities.unlaunchTitle", { name }),
                message: t("admin.cities.unlaunchBody"),
              }}
              act={() => api.cities.unlaunch(slug)}
            />
          )}
          <FormButton
            label={t("admin.form.edit")}
            form={{
              title: name,
              fields: FIELDS,
              initial: city,
              submit: (_: CityFields, edit) => api.cities.edit(slug, edit),
            }}
          />
          {venue_count === 0 && (
            <ActionButton
              label={t("admin.cities.remove")}
              tone="danger"
              confirm={{
                title: t("admin.cities.removeTitle", { name }),
                message: t("admin.cities.removeBody"),
              }}
              act={() => api.cities.remove(slug)}
            />
          )}
        </>
      }
    />
  );
}

export function CitiesPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const { cities } = useDirectory();
  return (
    <Page
      name="cities"
      action={
        <AddButton
          form={{
            title: t("admin.cities.add"),
            fields: [requiredField("slug"), ...FIELDS],
            submit: api.cities.add,
          }}
        />
      }
    >
      <Card rows>
        {cities.map((city) => (
          <CityEntry key={city.slug} city={city} />
        ))}
      </Card>
    </Page>
  );
}
