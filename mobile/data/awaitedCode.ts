import { CODE } from "@pulse/domain/rules/codes";
import { storedState, type Folder } from "./storedState";

export type CodePurpose = "link" | "sign_in" | "delete" | "admin";

interface Asked {
  email: string;
  purpose: CodePurpose;
  at: number;
}

/** The address that a code is on its way to. A phone may end the app while its owner reads the mail. */
export function createAwaitedCode(folder: Folder) {
  const store = storedState(folder, "awaited-code", { asked: null as Asked | null });
  const forget = () => store.setState({ asked: null });
  function current(): Asked | null {
    const { asked } = store.getState();
    return asked && Date.now() - asked.at < CODE.lifetime ? asked : null;
  }
  return {
    current,
    forget,
    remember: (email: string, purpose: CodePurpose) =>
      store.setState({ asked: { email, purpose, at: Date.now() } }),
    async load(): Promise<void> {
      await store.load();
      if (store.getState().asked && !current()) forget();
    },
  };
}
