import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Root } from "@/navigation/Root";

// The splash screen covers the moment in which the language is not yet known.
void preventAutoHideAsync();
registerRootComponent(Root);
