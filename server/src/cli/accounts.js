import { DAY, INVITE_LIFE } from "#protocol/limits";
import { resetPassword } from "../accounts/passwordChanges.js";
import { createSignUpCode } from "../accounts/signUpGate.js";
import { SetupError } from "../infra/config.js";
import { withDatabase } from "./withDatabase.js";

export function addAccountCommands(program) {
  program
    .command("invite")
    .description("print a code for signing up when SIGN_UP is invite")
    .action(async () => {
      const code = await withDatabase(createSignUpCode);
      console.log(
        `This code lets people sign up for ${INVITE_LIFE / DAY} days: ${code}`,
      );
    });

  program
    .command("reset-password")
    .description("give someone a new password, and sign them out everywhere")
    .argument("<username>", "the name that they sign in with")
    .action(async (username) => {
      const password = await withDatabase(({ db }) =>
        resetPassword(db, username),
      );
      if (!password)
        throw new SetupError(`Nobody has the username "${username}".`);
      console.log(
        `Their new password, which they can change in Settings: ${password}`,
      );
    });
}
