import { opinionOf } from "@pulse/domain/rules/votes";
import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { toggleState } from "@/components/common/toggleState";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import { useMine, useUser } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { haptics } from "@/platform/haptics";
import { styles } from "./Known.styles";

const OPINIONS = [
  { kind: "skip", icon: "close", tone: "danger" },
  { kind: "like", icon: "heart", tone: "success" },
] as const;

/** A button that is on takes its vote back. */
function KnownRow({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { vote, withdraw } = useUser();
  const openVenue = useOpenVenue();
  const opinion = useMine(({ votes }) => {
    const ballot = votes.ballots[venue.id];
    return ballot && opinionOf(ballot)?.kind;
  });
  return (
    <Row
      testID="known-row"
      title={venue.name}
      subtitle={shortWhereabouts(venue, useLanguage())}
      onPress={() => openVenue(venue)}
      actions={OPINIONS.map(({ kind, icon, tone }) => {
        const isOn = kind === opinion;
        return (
          <IconButton
            key={kind}
            label={`${t(`common.voteCaption.${kind}`)}: ${venue.name}`}
            icon={isOn ? icon : `${icon}-outline`}
            variant={isOn ? "filled" : "outline"}
            tone={tone}
            {...toggleState(isOn)}
            onPress={() => {
              haptics.tap();
              void (isOn ? withdraw(venue) : vote(venue, kind));
            }}
          />
        );
      })}
    />
  );
}

/** Venues with like and skip on each. */
export function KnownRows({ venues }: { venues: Venue[] }) {
  const { t } = useTranslation();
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
          <KnownRow key={venue.id} venue={venue} />
        ))}
      </Card>
      <OsmCredit venues={venues} />
    </>
  );
}
