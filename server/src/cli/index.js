/** The `group-chat` command. */
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { program } from "commander";
import { SETTINGS, SetupError } from "../infra/config.js";
import { addAccountCommands } from "./accounts.js";
import { addDataCommands } from "./data.js";
import { addModeratorCommand } from "./moderator.js";

const PACKAGE = new URL("../../../package.json", import.meta.url);

function describeSettings() {
  const lines = Object.entries(SETTINGS).map(([name, setting]) => {
    const standard = setting.parse(undefined);
    const note = standard === undefined ? "" : ` (default: ${standard})`;
    return `  ${name.padEnd(20)}${setting.description}${note}`;
  });
  return ["", "Settings:", ...lines].join("\n");
}

/** What the environment already holds comes first. A mistyped name would leave a default in force unseen. */
function loadSettings(path) {
  // Node 20 misreads what follows an indent, and a comment on an unfinished last line.
  const lines = readFileSync(path, "utf8").split(/[\r\n]/);
  const settings = parseEnv(
    lines.map((line) => line.trim() && `${line.trim()}\n`).join(""),
  );
  for (const [name, value] of Object.entries(settings)) {
    if (!Object.hasOwn(SETTINGS, name))
      throw new SetupError(
        `${name}, in ${path}, is not a setting. See group-chat --help.`,
      );
    process.env[name] ??= value;
  }
}

program
  .name("group-chat")
  .description(
    "Group Chat Messenger's server. Settings come from the environment.",
  )
  .version(JSON.parse(readFileSync(PACKAGE)).version)
  .option(
    "--settings <file>",
    "also read settings from a file of NAME=value lines",
  )
  .on("option:settings", loadSettings)
  .configureHelp({ showGlobalOptions: true })
  .addHelpText("after", describeSettings);

program
  .command("serve", { isDefault: true })
  .description("serve the API and the web app")
  .addHelpText("after", describeSettings)
  .allowExcessArguments()
  .action(async (options, { args: [mistyped] }) => {
    // As the default, this is also where a mistyped command lands.
    if (mistyped)
      throw new SetupError(
        `"${mistyped}" is not a command. See group-chat --help.`,
      );
    const { serve } = await import("./serve.js");
    await serve();
  });

addDataCommands(program);
addAccountCommands(program);
addModeratorCommand(program);

export async function runCommand(args) {
  try {
    await program.parseAsync(args, { from: "user" });
  } catch (error) {
    // A failed system call, such as a missing file or a full disk, says enough without its stack.
    if (!(error instanceof SetupError || error.syscall)) throw error;
    program.error(error.message);
  }
}
