/** The `group-chat` command. */
import { program } from "commander";
import { SetupError } from "../infra/config.js";
import { serve } from "./serve.js";

program
  .name("group-chat")
  .description(
    "Group Chat Messenger's server. Settings come from the environment.",
  );

program
  .command("serve", { isDefault: true })
  .description("serve the API and the web app")
  .action(() => serve());

export async function runCommand(args) {
  try {
    await program.parseAsync(args, { from: "user" });
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    program.error(error.message);
  }
}
