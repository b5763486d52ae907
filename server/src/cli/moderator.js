import { listModerators, setModerator } from "../accounts/moderators.js";
import { SetupError } from "../infra/config.js";
import { withDatabase } from "./withDatabase.js";

const WHO = [
  "<who>",
  "their username, or the account id that /console shows them",
];

const describe = ({ id, username, displayName }) =>
  `${displayName} (${username ?? id})`;

const setTo = (isModerator) => async (who) => {
  const account = await withDatabase(({ db }) =>
    setModerator(db, who, isModerator),
  );
  if (!account)
    throw new SetupError(
      `Nobody has the username or id "${who}". They must sign in once first.`,
    );
  console.log(
    isModerator
      ? `${describe(account)} is now a moderator, and can open /console.`
      : `${describe(account)} is no longer a moderator.`,
  );
};

export function addModeratorCommand(program) {
  const moderator = program
    .command("moderator")
    .description("choose who may use the console at /console");

  moderator
    .command("grant")
    .description("make someone a moderator")
    .argument(...WHO)
    .action(setTo(true));

  moderator
    .command("revoke")
    .description("take the role away")
    .argument(...WHO)
    .action(setTo(false));

  moderator
    .command("list")
    .description("show who has the role")
    .action(async () => {
      const all = await withDatabase(({ db }) => listModerators(db));
      console.log(all.map(describe).join("\n") || "There are no moderators.");
    });
}
