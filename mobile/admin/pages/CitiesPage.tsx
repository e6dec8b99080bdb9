import { REVIEW_LENGTHS } from "@pulse/domain/rules/review";
import type { City } from "@pulse/domain/schemas/cities";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { degreesField, requiredField, textField } from "@/admin/data/fields";
import { review } from "@/admin/data/requests";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Entry } from "@/admin/parts/Entry";
import { AddButton, FormButton } from "@/admin/parts/FormDialog";
import { Page } from "@/admin/parts/Page";
import { Card } from "@/components/common/Card";
import { Tag } from "@/components/common/Tag";

const FIELDS = [
  textField("name", REVIEW_LENGTHS.cityName),
  degreesField("center_lat"),
  degreesField("center_lng"),
];

function CityEntry({ city }: { city: City }) {
  const { slug, name, status } = city;
  const { t } = useTranslation();
  return (
    <Entry
      title={name}
      details={[`${slug} · ${city.center_lat}, ${city.center_lng}`]}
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
                message: t("admin.cities.launchBody"),
              }}
              act={() => review.post(`/cities/${slug}/launch`)}
            />
          )}
          <FormButton
            label={t("admin.form.edit")}
            form={{
              title: name,
              fields: FIELDS,
              initial: city,
              submit: (values) => review.put(`/cities/${slug}`, values),
            }}
          />
        </>
      }
    />
  );
}

export function CitiesPage() {
  const { t } = useTranslation();
  const { cities } = useDirectory();
  return (
    <Page
      name="cities"
      action={
        <AddButton
          form={{
            title: t("admin.cities.add"),
            fields: [requiredField("slug"), ...FIELDS],
            submit: (values) => review.post("/cities", values),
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
