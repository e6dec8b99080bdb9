import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, View } from "react-native";
import { Button, type ButtonProps } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { useIsFirstFrame } from "@/components/common/useIsFirstFrame";
import { useIsLandscape } from "@/components/common/useIsLandscape";
import { useIsCompact } from "@/components/discover/useIsCompact";
import { useKeys } from "@/components/discover/useKeys";
import { useLanguage } from "@/i18n";
import { upperCase } from "@/i18n/format";
import { useStyles } from "./QuestionCard.styles";

interface QuestionCardProps {
  testID: string;
  eyebrow: string;
  title: string;
  hint: string;
  /** The button that ends the card with an answer. */
  done?: ButtonProps;
  onNotNow: () => void;
  hasKeyboard?: boolean;
  children: ReactNode;
}

export function QuestionCard(props: QuestionCardProps) {
  const { testID, eyebrow, title, hint, done, onNotNow, children } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useIsCompact();
  // Where room is short, the heading and the buttons share one bar.
  const isFolded = useIsLandscape() || (isCompact && props.hasKeyboard);
  // The choices follow a frame later, while the card that is flying off still covers them.
  const isDrawn = !useIsFirstFrame();
  const frame = useRef<View>(null);
  const notNow = { variant: "ghost", label: t("questions.notNow"), onPress: onNotNow } as const;

  useKeys({ Escape: onNotNow });
  useEffect(() => {
    if (Platform.OS === "web") frame.current?.focus();
    else AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const words = (
    <>
      <Text
        aria-live="polite"
        variant="label"
        tone="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={!isFolded && styles.eyebrow}
      >
        {upperCase(eyebrow, language)}
      </Text>
      <Text
        role="heading"
        aria-level={2}
        variant={isFolded ? "label" : isCompact ? "title" : "heading"}
        numberOfLines={isFolded ? 1 : undefined}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
    </>
  );
  return (
    <View
      ref={frame}
      testID={testID}
      role="group"
      aria-label={title}
      tabIndex={-1}
      style={styles.question}
    >
      <View style={styles.card}>
        {isFolded ? (
          <View style={styles.bar}>
            <View style={styles.barWords}>{words}</View>
            <Button {...notNow} size="sm" tone={done && "neutral"} />
            {done && <Button {...done} size="sm" variant="ghost" label={t("common.done")} />}
          </View>
        ) : (
          <View style={styles.heading}>
            {words}
            <Text tone="muted" maxFontSizeMultiplier={1.4}>
              {hint}
            </Text>
          </View>
        )}
        {isDrawn && children}
        {isDrawn && done && !isFolded && (
          <View style={styles.footer}>
            <Button {...done} />
          </View>
        )}
      </View>
      {!isFolded && <Button {...notNow} style={styles.notNow} />}
    </View>
  );
}
