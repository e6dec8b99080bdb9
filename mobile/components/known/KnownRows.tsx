import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import { useLanguage } from "@/i18n";
import { styles } from "./Known.styles";
import { OpinionButtons, OPINIONS } from "./OpinionButtons";

/** Venues with like and skip on each. */
export function KnownRows({ venues }: { venues: Venue[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openVenue = useOpenVenue();
  return (
    <>
      <View style={styles.legend}>
        <Text variant="caption" tone="muted" style={styles.intro}>
          {t("known.intro")}
        </Text>
        <View aria-hidden style={styles.legend}>
          {OPINIONS.map(({ kind, icon, tone }) => (
            <View key={kind} style={styles.key}>
              <Icon name={icon} size={14} tone={tone} />
              <Text variant="label">{t(`common.voteCaption.${kind}`)}</Text>
            </View>
          ))}
        </View>
      </View>
      <Card rows>
        {venues.map((venue) => (
          <Row
            key={venue.id}
            testID="known-row"
            title={venue.name}
            subtitle={shortWhereabouts(venue, language)}
            onPress={() => openVenue(venue)}
            actions={<OpinionButtons venue={venue} />}
          />
        ))}
      </Card>
      <OsmCredit venues={venues} />
    </>
  );
}
