import { hoursInWords } from "@pulse/domain/rules/hours";
import { websiteLink } from "@pulse/domain/rules/venue-details";
import { longWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Venue, VenueDetail } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon, type IconName } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useDevice } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import type { TextTone } from "@/theme/tones";
import { useStyles } from "./VenueFacts.styles";

type CheckIn = VenueDetail["my_check_in"];

function Fact({ icon, lines, tone }: { icon: IconName; lines: string[]; tone?: TextTone }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <Icon name={icon} size={20} tone={tone ?? "muted"} />
      <View style={styles.lines}>
        {lines.map((line, index) => (
          <Text key={line} tone={index === 0 ? tone : undefined}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Website({ link }: { link: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const host = link.split(/[/?#]/)[2]!.replace(/^www\./, "");
  return (
    <Tappable
      role="link"
      aria-label={t("venue.website", { host })}
      onPress={() => void Linking.openURL(link)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Fact icon="globe-outline" lines={[host]} tone="primary" />
    </Tappable>
  );
}

function LastCheckIn({ checkIn }: { checkIn: NonNullable<CheckIn> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useDevice().now();
  const at = (time: string) => ({ time: formatMoment(time, language, now) });
  const canRepeat = Date.parse(checkIn.next_at) <= now;
  const lines = [
    t("checkIn.last", at(checkIn.created_at)),
    canRepeat ? t("checkIn.again") : t("checkIn.next", at(checkIn.next_at)),
  ];
  return <Fact icon="checkmark-circle" lines={lines} tone="success" />;
}

/** Where a venue is and when it opens, and the user's last visit. */
export function VenueFacts({ venue, checkIn }: { venue: Venue; checkIn?: CheckIn }) {
  const language = useLanguage();
  const whereabouts = longWhereabouts(venue, language);
  const link = venue.website && websiteLink(venue.website);
  const facts = [
    checkIn && <LastCheckIn key="check-in" checkIn={checkIn} />,
    // The district alone stands under the name already.
    whereabouts !== venue.district && (
      <Fact key="where" icon="location-outline" lines={[whereabouts]} />
    ),
    venue.opening_hours && (
      <Fact key="hours" icon="time-outline" lines={hoursInWords(venue.opening_hours, language)} />
    ),
    link && <Website key="website" link={link} />,
  ].filter(Boolean);
  return facts.length > 0 ? <Card rows>{facts}</Card> : null;
}
