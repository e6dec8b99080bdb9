import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const feel = (effect: () => Promise<void>) => (): void => {
  // A device without a motor refuses, which is no reason to interrupt anyone.
  if (Platform.OS !== "web") effect().catch(() => undefined);
};

export const haptics = {
  tick: feel(() => Haptics.selectionAsync()),
  tap: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
