// Only this web twin names the admin, which keeps it out of the phone bundles.
export { default as AdminApp } from "@/admin/AdminApp";
export * from "./lazyScreenParts";
