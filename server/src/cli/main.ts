import { Command } from "commander";
import { importCommand } from "./import";
import { recomputeCommand } from "./recompute";
import { reviewerCommand } from "./reviewer";
import { serveCommand } from "./serve";

const program = new Command("pulse").description("A city guide ranked by real people's votes.");
for (const command of [serveCommand, importCommand, recomputeCommand, reviewerCommand]) {
  program.addCommand(command.showSuggestionAfterError(false));
}

try {
  await program.showSuggestionAfterError(false).parseAsync();
} catch (error) {
  console.error(`error: ${(error as Error).message.replace(/\s*\n\s*/g, " ")}`);
  process.exitCode = 1;
}
