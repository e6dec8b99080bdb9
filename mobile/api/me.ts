import type { Profile } from "@pulse/domain/schemas/profile";
import { request, type Result } from "./client";

export function fetchProfile(): Promise<Result<Profile>> {
  return request("GET", "/me");
}
