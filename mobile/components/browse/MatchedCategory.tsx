import { CategoryRow } from "@/components/categories/CategoryNote";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { Card } from "@/components/common/Card";
import { matchCategories } from "./matchCategories";

/** Fewer letters match some category by chance, which would push the venues under the keyboard. */
const SHORTEST_QUERY = 3;

/** Leads from a word such as "balık" to its category's list. */
export function MatchedCategory({
  query,
  onOpen,
}: {
  query: string;
  onOpen: (slug: string) => void;
}) {
  const [category] = matchCategories(useShownCategories(), query);
  if (!category || query.length < SHORTEST_QUERY) return null;
  return (
    <Card rows>
      <CategoryRow category={category} onPress={() => onOpen(category.slug)} />
    </Card>
  );
}
