import { Email } from "@pulse/domain/schemas/accounts";
import { Command, InvalidArgumentError } from "commander";
import { addReviewer, removeReviewer } from "../services/accounts/accounts";
import { databaseCommand, withContext, type DatabaseOptions } from "./command";

function parseEmail(text: string): string {
  const { data } = Email.safeParse(text);
  if (!data) throw new InvalidArgumentError("It must be an e-mail address.");
  return data;
}

const addCommand = databaseCommand("add")
  .description("make an address a reviewer, creating its account if needed")
  .argument("<email>", "the address that the reviewer signs in with", parseEmail)
  .showSuggestionAfterError(false)
  .action((email: string, options: DatabaseOptions) =>
    withContext(options, async (ctx) => {
      await addReviewer(ctx, email);
      console.log(`${email} is a reviewer, and can sign in at /app/admin.`);
    })
  );

const removeCommand = databaseCommand("remove")
  .description("make a reviewer an ordinary user, at once")
  .argument("<email>", "the reviewer's address", parseEmail)
  .showSuggestionAfterError(false)
  .action((email: string, options: DatabaseOptions) =>
    withContext(options, async (ctx) => {
      if (!(await removeReviewer(ctx, email))) throw new Error(`${email} is not a reviewer.`);
      console.log(`${email} is no longer a reviewer.`);
    })
  );

export const reviewerCommand = new Command("reviewer")
  .description("manage the team's reviewers")
  .addCommand(addCommand)
  .addCommand(removeCommand);
