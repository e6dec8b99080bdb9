import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { radius } from "@/theme/tokens";
import { CategoryArt } from "./CategoryArt";
import type { CategoryLook } from "./useCategoryLook";

export function CategoryRow({
  category,
  onPress,
}: {
  category: CategoryLook;
  onPress?: () => void;
}) {
  return (
    <Row
      testID="category-row"
      title={category.name}
      subtitle={category.description}
      leading={<CategoryArt category={category} size={44} style={{ borderRadius: radius.round }} />}
      onPress={onPress}
    />
  );
}

/** Tells a visitor what a meyhane or a lokanta is. */
export function CategoryNote({ category }: { category: CategoryLook }) {
  if (!category.description) return null;
  return (
    <Card rows>
      <CategoryRow category={category} />
    </Card>
  );
}
