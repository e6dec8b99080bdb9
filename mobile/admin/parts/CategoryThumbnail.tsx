import { useDirectory } from "@/admin/data/directory";
import { CategoryArt } from "@/components/categories/CategoryArt";
import { radius, TOUCH_TARGET } from "@/theme/tokens";

export function CategoryThumbnail({ slug }: { slug: string }) {
  const category = useDirectory().categories.find((one) => one.slug === slug);
  if (!category) return null;
  return (
    <CategoryArt category={category} size={TOUCH_TARGET} style={{ borderRadius: radius.control }} />
  );
}
