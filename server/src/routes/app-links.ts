import { SHARED_PAGES } from "@pulse/domain/rules/links";
import type { Routes } from "./api";

const FILE = { config: { access: "public" }, schema: { hide: true } } as const;

/** Tells iOS and Android which app may open this server's shared pages in place of the browser. */
export const appLinkRoutes: Routes = (api, { settings }) => {
  const { IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 } = settings;
  if (IOS_APP_ID) {
    const components = Object.values(SHARED_PAGES).map((prefix) => ({ "/": `${prefix}*` }));
    api.get("/.well-known/apple-app-site-association", FILE, () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
    }));
  }
  if (ANDROID_APP_ID && ANDROID_CERT_SHA256) {
    api.get("/.well-known/assetlinks.json", FILE, () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
};
