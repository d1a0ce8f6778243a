const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

function replaceInFile(fileConfig, pattern, replacement) {
  const { modResults } = fileConfig;
  if (!pattern.test(modResults.contents)) {
    throw new Error(`${modResults.path} has no match for ${pattern}`);
  }
  modResults.contents = modResults.contents.replace(pattern, replacement);
  return fileConfig;
}

/**
 * Keeps the local modules in `names` out of autolinking. The `exclude` list in
 * package.json does the same, but cannot depend on a build setting.
 */
module.exports = function withExcludedModules(config, { names }) {
  const list = JSON.stringify(names);
  const iosConfig = withPodfile(config, (podfile) =>
    replaceInFile(
      podfile,
      /use_expo_modules!.*/,
      `use_expo_modules!(exclude: ${list})`,
    ),
  );
  return withSettingsGradle(iosConfig, (settings) =>
    replaceInFile(
      settings,
      /(expoAutolinking\.exclude = .*\n)?expoAutolinking\.useExpoModules\(\)/,
      `expoAutolinking.exclude = ${list}\nexpoAutolinking.useExpoModules()`,
    ),
  );
};
