import { REVIEW_LENGTHS } from "@pulse/domain/rules/review";
import type { CategoryFields, ReviewedCategory } from "@pulse/domain/schemas/review-catalogue";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { choiceField, listField, requiredField, textField, type Field } from "@/admin/forms/fields";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry } from "@/admin/parts/Entry";
import { AddButton, FormButton } from "@/admin/forms/FormHost";
import { Page } from "@/admin/parts/Page";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Tag } from "@/components/common/Tag";
import { palettes } from "@/theme/tokens";

interface CategoryProps {
  category: ReviewedCategory & { name: string };
  /** Exchanges two places in the order. */
  onSwap: (a: number, b: number) => void;
}

const FIELDS: Field[] = [
  textField("name_tr", REVIEW_LENGTHS.categoryName),
  textField("name_en", REVIEW_LENGTHS.categoryName),
  textField("description_tr", REVIEW_LENGTHS.categoryDescription),
  textField("description_en", REVIEW_LENGTHS.categoryDescription),
  requiredField("color"),
  { ...listField("words"), multiline: true },
];

function OpenCategoryActions({ category: { slug, name }, onSwap }: CategoryProps) {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const { categoryChoices } = useDirectory();
  const slugs = categoryChoices.map(({ value }) => value);
  const place = slugs.indexOf(slug);
  const others = categoryChoices.filter(({ value }) => value !== slug);
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t("admin.categories.up")}
        disabled={place === 0}
        onPress={() => onSwap(place, place - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t("admin.categories.down")}
        disabled={place === slugs.length - 1}
        onPress={() => onSwap(place, place + 1)}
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
          submit: ({ move_to }: { move_to: string }) => api.categories.retire(slug, move_to),
        }}
      />
    </>
  );
}

function CategoryEntry({ category, onSwap }: CategoryProps) {
  const { slug, name, retired, venue_count } = category;
  const { t } = useTranslation();
  const { api } = useAdmin();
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
              initial: category,
              submit: (_: CategoryFields, edit) => api.categories.edit(slug, edit),
            }}
          />
          {retired ? (
            <ActionButton
              label={t("admin.categories.restore")}
              act={() => api.categories.restore(slug)}
            />
          ) : (
            <OpenCategoryActions category={category} onSwap={onSwap} />
          )}
        </>
      }
    />
  );
}

export function CategoriesPage() {
  const { t } = useTranslation();
  const { api, announce } = useAdmin();
  const { categories, categoryChoices } = useDirectory();
  const isSwapping = useRef(false);
  // Until the new order is on show, a further click would be aimed at the old one.
  const swap = async (a: number, b: number) => {
    if (isSwapping.current) return;
    isSwapping.current = true;
    const base = categoryChoices.map(({ value }) => value);
    announce(await api.categories.order({ slugs: base.with(a, base[b]!).with(b, base[a]!), base }));
    isSwapping.current = false;
  };
  return (
    <Page
      name="categories"
      action={
        <AddButton
          form={{
            title: t("admin.categories.add"),
            fields: [requiredField("slug"), ...FIELDS],
            initial: { color: palettes.light.primary },
            submit: api.categories.add,
          }}
        />
      }
    >
      <Card rows>
        {categories
          .toSorted((a, b) => Number(a.retired) - Number(b.retired))
          .map((category) => (
            <CategoryEntry key={category.slug} category={category} onSwap={swap} />
          ))}
      </Card>
    </Page>
  );
}
