/** The native projects as `expo prebuild` and autolinking make them. */
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { temporaryFolder } from "#testing";
import { EXPO_ENV, ROOT } from "../../scripts/lib/run.js";

const MANIFEST = "src/main/AndroidManifest.xml";

const permissionsIn = (xml) =>
  Array.from(
    xml
      .replace(/<!--.*?-->/gs, "")
      .matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
    ([tag, name]) => ({ name, isRemoved: tag.includes('tools:node="remove"') }),
  );

/** Works in a copy, since prebuild rewrites package.json. `env` holds the build settings. */
export function prebuild(env, platform = "all") {
  const copy = temporaryFolder();
  const app = join(copy, "app");
  cpSync(join(ROOT, "app"), app, {
    recursive: true,
    filter: (path) => !/app\/(android|ios|node_modules)$/.test(path),
  });
  symlinkSync(join(ROOT, "node_modules"), join(copy, "node_modules"));
  const npx = (...args) =>
    execFileSync("npx", args, {
      cwd: app,
      env: { ...process.env, ...EXPO_ENV, ...env },
      stdio: "pipe",
    });
  npx("expo", "prebuild", "--no-install", "--platform", platform);

  return {
    read: (path) => readFileSync(join(app, path), "utf8"),

    /** The native libraries of a platform's build, by package name. */
    linked(target, ...options) {
      const ask = (command) =>
        JSON.parse(
          npx(
            "expo-modules-autolinking",
            command,
            "--json",
            "--platform",
            target,
            ...options,
          ),
        );
      return new Map([
        ...Object.entries(ask("react-native-config").dependencies).map(
          ([name, { platforms }]) => [name, { projects: [platforms[target]] }],
        ),
        ...ask("resolve").modules.map((module) => [module.packageName, module]),
      ]);
    },

    /** What Gradle would merge from the app's manifest and those in its libraries' sources. */
    permissions(libraries) {
      const folders = [...libraries.values()].flatMap(({ projects }) =>
        projects.map(({ sourceDir }) => sourceDir),
      );
      const all = [join(app, "android/app"), ...folders]
        .map((folder) => join(folder, MANIFEST))
        .filter(existsSync)
        .flatMap((path) => permissionsIn(readFileSync(path, "utf8")));
      const removed = all
        .filter(({ isRemoved }) => isRemoved)
        .map(({ name }) => name);
      return [...new Set(all.map(({ name }) => name))]
        .filter((name) => !removed.includes(name))
        .map((name) => name.replace("android.permission.", ""))
        .sort();
    },
  };
}
