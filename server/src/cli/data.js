import { backUp } from "../infra/backup/backUp.js";
import { restore } from "../infra/backup/restore.js";
import { readSetup } from "./withDatabase.js";

function summarise({ rows, files }) {
  const total = Object.values(rows).reduce((sum, count) => sum + count, 0);
  return `${total} rows and ${files} media files`;
}

export function addDataCommands(program) {
  program
    .command("backup")
    .description(
      "copy the database and media into a new folder, even while the server runs",
    )
    .argument("<folder>", "where to write; new or empty")
    .action(async (folder) => {
      const manifest = await backUp(readSetup(), folder);
      console.log(`Backed up ${summarise(manifest)} to ${folder}.`);
    });

  program
    .command("restore")
    .description(
      "fill a new installation from a backup, on SQLite or PostgreSQL",
    )
    .argument("<folder>", "a folder that `backup` wrote")
    .action(async (folder) => {
      const manifest = await restore(readSetup(), folder);
      console.log(
        `Restored ${summarise(manifest)}, as they were at ${manifest.takenAt}.`,
      );
    });
}
