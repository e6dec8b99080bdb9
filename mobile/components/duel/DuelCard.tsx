import { creditLine } from "@pulse/domain/rules/credits";
import type { DuelOffer } from "@pulse/domain/schemas/duels";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { useIsLandscape } from "@/components/common/useIsLandscape";
import { useIsShortScreen } from "@/components/common/useIsShortScreen";
import { useKeys, type KeyHandlers } from "@/components/discover/useKeys";
import { useUser } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { upperCase } from "@/i18n/format";
import { haptics } from "@/platform/haptics";
import { useTheme } from "@/theme/useTheme";
import { useStyles } from "./DuelCard.styles";
import { DuelSide } from "./DuelSide";

/** A run of key presses meant for cards must not decide a duel that nobody has read yet. */
const KEYS_WAIT_MS = 600;

/** Announces a duel as it shows, and soon takes the arrow keys for it. */
function Cue({ question, keys }: { question: string; keys: KeyHandlers }) {
  const [takesKeys, setTakesKeys] = useState(false);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
    const timer = setTimeout(() => setTakesKeys(true), KEYS_WAIT_MS);
    return () => clearTimeout(timer);
  }, [question]);
  useKeys(takesKeys ? keys : {});
  return null;
}

export function DuelCard({ offer, isDue }: { offer: DuelOffer; isDue: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { deck } = useUser();
  const { name } = useCategoryLook(offer.left.category);
  const language = useLanguage();
  const credit = creditLine([offer.left, offer.right], language);
  const question = t("duel.question");
  const isLandscape = useIsLandscape();
  const isShort = useIsShortScreen();

  const answer = async (winner: Venue | null) => {
    if ((await deck.answerDuel(offer, winner)) && winner) haptics.success();
  };
  const pickLeft = () => void answer(offer.left);
  const pickRight = () => void answer(offer.right);

  return (
    <ScrollView
      testID={isDue ? "duel" : undefined}
      contentContainerStyle={[styles.duel, isShort && styles.tight]}
    >
      {isDue && <Cue question={question} keys={{ ArrowLeft: pickLeft, ArrowRight: pickRight }} />}
      <View aria-live="polite">
        {!isShort && (
          <Text variant="label" tone="primary" centered style={styles.eyebrow}>
            {upperCase(t("duel.eyebrow", { category: name }), language)}
          </Text>
        )}
        <Text variant="title" role="heading" aria-level={2} centered>
          {question}
        </Text>
      </View>
      <View style={styles.ring}>
        <DuelSide key={offer.left.id} testID="duel-left" venue={offer.left} onPick={pickLeft} />
        <DuelSide key={offer.right.id} testID="duel-right" venue={offer.right} onPick={pickRight} />
        <View aria-hidden style={[styles.middle, !isLandscape && styles.overPictures]}>
          <View style={styles.versus}>
            <Text variant="label" color={colors.onInverse} allowFontScaling={false}>
              {t("duel.versus")}
            </Text>
          </View>
        </View>
      </View>
      {credit && (
        <Text
          variant="caption"
          tone="muted"
          centered
          allowFontScaling={false}
          style={styles.credit}
        >
          {credit}
        </Text>
      )}
      <Button
        variant="outline"
        label={t("duel.undecided")}
        onPress={() => void answer(null)}
        style={styles.undecided}
      />
    </ScrollView>
  );
}
