import { useTranslation } from "react-i18next";
import { Awaiting } from "@/components/common/Awaiting";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { Checkable } from "@/components/common/Checkable";
import { useDistricts } from "@/data/reads/districts";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";

interface DistrictListProps {
  city: string;
  chosen: readonly string[];
  onToggle: (name: string) => void;
}

/** The districts that have venues, the busiest first. */
export function DistrictList({ city, chosen, onToggle }: DistrictListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const read = useDistricts(city);
  if (read.data === undefined) return <Awaiting read={read} />;
  const districts = (read.data?.districts ?? [])
    .filter(({ name, venue_count }) => venue_count > 0 || chosen.includes(name))
    .sort((a, b) => b.venue_count - a.venue_count);
  if (districts.length === 0) return null;
  return (
    <Card rows>
      {districts.map(({ name, venue_count: count }) => (
        <Checkable
          key={name}
          label={t("city.area.district", { name, count })}
          isChecked={chosen.includes(name)}
          onToggle={() => onToggle(name)}
        >
          <Row
            title={name}
            trailing={
              <Text variant="caption" tone="muted">
                {formatNumber(count, language)}
              </Text>
            }
          />
        </Checkable>
      ))}
    </Card>
  );
}
