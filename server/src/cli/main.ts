import { Command } from "commander";
import { backupCommand } from "./backup";
import { importCommand } from "./import";
import { moveCommand } from "./move-to-postgres";
import { recomputeCommand } from "./recompute";
import { reviewerCommand } from "./reviewer";
import { serveCommand } from "./serve";

const program = new Command("pulse").description("A city guide ranked by real people's votes.");
for (const command of [
  serveCommand,
  importCommand,
  recomputeCommand,
  reviewerCommand,
  backupCommand,
  moveCommand,
]) {
  program.addCommand(command.showSuggestionAfterError(false));
}

try {
  await program.showSuggestionAfterError(false).parseAsync();
} catch (error) {
  console.error(`error: ${(error as Error).message.replace(/\s*\n\s*/g, " ")}`);
  process.exitCode = 1;
}
