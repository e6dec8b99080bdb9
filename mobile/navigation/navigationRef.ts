import { createNavigationContainerRef } from "@react-navigation/native";
import type { StackParams } from "./routes";

/** For the parts that are mounted beside the navigator, such as dialogs at the root. */
export const navigationRef = createNavigationContainerRef<StackParams>();
