// One entry for both screens: a library that two lazy entries share is moved into the first load.
export { CuratorEditorScreen } from "@/screens/CuratorEditorScreen";
export { ListScreen } from "@/screens/ListScreen";
