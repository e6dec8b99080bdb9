import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/theme/useTheme";
import { useStyles } from "./Screen.styles";

interface ScreenProps {
  /** Stays put above the content, from edge to edge. */
  header?: ReactNode;
  /** Stays put below the content and above the keyboard: the place for the main button. */
  footer?: ReactNode;
  /** False for content that scrolls by itself or must not scroll. */
  scroll?: boolean;
  /** False for content that runs from edge to edge. */
  padded?: boolean;
  /** Turns on pull to refresh. */
  onRefresh?: () => void;
  refreshing?: boolean;
  /** The content goes back to its top whenever this changes. */
  scrollKey?: string;
  onScroll?: (offset: number) => void;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  testID?: string;
}

export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  refreshing = false,
  scrollKey,
  onScroll,
  contentStyle,
  children,
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  const content = [padded && styles.padded, contentStyle];
  return (
    <View testID={testID} style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scroll ? (
          <ScrollView
            key={scrollKey}
            tabIndex={0}
            scrollEventThrottle={50}
            onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrolled, content]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.muted}
                  colors={[colors.primary]}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
