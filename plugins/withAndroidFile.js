const { withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

/** Writes a file under android/app/src. */
module.exports = function withAndroidFile(config, path, content) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, content);
      return mod;
    },
  ]);
};
