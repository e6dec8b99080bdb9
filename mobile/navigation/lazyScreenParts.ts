export { TitleDialog } from "@/components/saved/TitleDialog";
export { CuratorEditorScreen } from "@/screens/CuratorEditorScreen";
export { EmailScreen } from "@/screens/EmailScreen";
export { ListScreen } from "@/screens/ListScreen";
export { SavedMapScreen } from "@/screens/SavedMapScreen";
export { SuggestScreen } from "@/screens/SuggestScreen";
