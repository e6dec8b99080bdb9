import { RESUMABLE_COOKIE } from "@pulse/domain/schemas/headers";
import type { SessionCookie } from "./sessionCookie";

export const sessionCookie: SessionCookie = {
  isSet: () => document.cookie.includes(`${RESUMABLE_COOKIE}=`),
  forget() {
    document.cookie = `${RESUMABLE_COOKIE}=; path=/app; max-age=0`;
  },
};
