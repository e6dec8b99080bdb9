import { REVIEW_LENGTHS } from "@pulse/domain/rules/review";
import type { ReviewedCategory } from "@pulse/domain/schemas/review-catalogue";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { string } from "yup";
import { useDirectory } from "@/admin/data/directory";
import { choiceField, requiredField, textField, type Field } from "@/admin/data/fields";
import { review } from "@/admin/data/requests";
import { ActionButton, announce } from "@/admin/parts/ActionButton";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry } from "@/admin/parts/Entry";
import { AddButton, FormButton } from "@/admin/parts/FormDialog";
import { Page } from "@/admin/parts/Page";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Tag } from "@/components/common/Tag";
import { palettes } from "@/theme/tokens";

type Named = ReviewedCategory & { name: string };

const FIELDS: Field[] = [
  textField("name_tr", REVIEW_LENGTHS.categoryName),
  textField("name_en", REVIEW_LENGTHS.categoryName),
  textField("description_tr", REVIEW_LENGTHS.categoryDescription),
  textField("description_en", REVIEW_LENGTHS.categoryDescription),
  requiredField("color"),
  { name: "words", rule: string(), multiline: true },
];

const withWordList = (values: FieldValues) => ({
  ...values,
  words: String(values.words)
    .split(/[,\n]/)
    .filter((word) => word.trim()),
});

function OpenCategoryActions({ category: { slug, name } }: { category: Named }) {
  const { t } = useTranslation();
  const { categoryChoices } = useDirectory();
  const slugs = categoryChoices.map(({ value }) => value);
  const place = slugs.indexOf(slug);
  const others = categoryChoices.filter(({ value }) => value !== slug);
  const swapWith = async (other: number) => {
    const swapped = slugs.with(place, slugs[other]!).with(other, slug);
    announce(await review.put("/category-order", { slugs: swapped }));
  };
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t("admin.categories.up")}
        disabled={place === 0}
        onPress={() => swapWith(place - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t("admin.categories.down")}
        disabled={place === slugs.length - 1}
        onPress={() => swapWith(place + 1)}
      />
      <FormButton
        label={t("admin.categories.retire")}
        tone="danger"
        disabled={others.length === 0}
        form={{
          title: t("admin.categories.retireTitle", { name }),
          message: t("admin.categories.retireBody"),
          fields: [choiceField("move_to", others)],
          submitLabel: t("admin.categories.retire"),
          isDestructive: true,
          submit: (values) => review.post(`/categories/${slug}/retire`, values),
        }}
      />
    </>
  );
}

function CategoryEntry({ category }: { category: Named }) {
  const { slug, name, retired, venue_count } = category;
  const { t } = useTranslation();
  return (
    <Entry
      title={name}
      leading={<CategoryThumbnail slug={slug} />}
      details={[`${slug} · ${t("admin.categories.venues", { count: venue_count })}`]}
      tag={retired && <Tag label={t("admin.status.retired")} tone="warning" />}
      actions={
        <>
          <FormButton
            label={t("admin.form.edit")}
            form={{
              title: name,
              fields: FIELDS,
              initial: { ...category, words: category.words.join(", ") },
              submit: (values) => review.put(`/categories/${slug}`, withWordList(values)),
            }}
          />
          {retired ? (
            <ActionButton
              label={t("admin.categories.restore")}
              act={() => review.post(`/categories/${slug}/restore`)}
            />
          ) : (
            <OpenCategoryActions category={category} />
          )}
        </>
      }
    />
  );
}

export function CategoriesPage() {
  const { t } = useTranslation();
  const { categories } = useDirectory();
  return (
    <Page
      name="categories"
      action={
        <AddButton
          form={{
            title: t("admin.categories.add"),
            fields: [requiredField("slug"), ...FIELDS],
            initial: { color: palettes.light.primary },
            submit: (values) => review.post("/categories", withWordList(values)),
          }}
        />
      }
    >
      <Card rows>
        {categories
          .toSorted((a, b) => Number(a.retired) - Number(b.retired))
          .map((category) => (
            <CategoryEntry key={category.slug} category={category} />
          ))}
      </Card>
    </Page>
  );
}
