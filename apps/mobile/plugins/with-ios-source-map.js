const { withXcodeProject } = require('expo/config-plugins');

/**
 * Without SOURCEMAP_FILE, Xcode's bundle phase leaves Hermes's debug information in the bytecode.
 * Gradle writes it to a source map by default.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release',
    );
    return projectConfig;
  });
};
