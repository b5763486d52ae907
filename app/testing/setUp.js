/** Replaces only what the operating system provides. Each file in `fakes/` mocks one area's modules. */
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { configure } from "@testing-library/react-native";

// Generous, since only a failure waits for it.
configure({ asyncUtilTimeout: 90_000 });

for (const name of readdirSync(join(__dirname, "fakes")))
  require(join(__dirname, "fakes", name));

/** The app runs on real timers here, so it updates outside `act`; and two libraries use deprecated names. */
const NOISE =
  /not wrapped in act|(InteractionManager|SafeAreaView) has been deprecated/;
for (const level of ["warn", "error"]) {
  const log = console[level];
  console[level] = (...parts) => NOISE.test(parts[0]) || log(...parts);
}
