const { mkdir, writeFile } = require("node:fs/promises");
const { dirname, join } = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

/** Writes one XML file under the Android project's `res` folder. */
module.exports = (config, path, xml) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      const file = join(folder, path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, `${xml}\n`);
      return mod;
    },
  ]);
