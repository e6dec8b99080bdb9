// npm runs this after an install in the checkout, and before packing it (for a git URL too).
// Only a package needs the build, and only a checkout needs the commit hook.
import { execSync } from "node:child_process";

const isPacking = "npm_package_resolved" in process.env;

execSync(isPacking ? "node scripts/install.js && node scripts/build-if-stale.js" : "husky", {
  // Standard output is npm's own, for the name of the package that it wrote.
  stdio: ["ignore", process.stderr, process.stderr],
});
