const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
];

/** The values are compiled into the bundle, so an installed app cannot correct them. */
function assertReleaseEnvironment(environment) {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `a production build requires ${missingNames.join(', ')}; see docs/releasing.md`,
    );
  }
  const apiUrl = environment.EXPO_PUBLIC_API_URL;
  // Both platforms block cleartext HTTP in a release build.
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} is not an https URL`);
  }
}

/** `config` is the content of app.json. */
module.exports = ({ config }) => {
  if (process.env.NODE_ENV === 'production') assertReleaseEnvironment(process.env);
  return { ...config, plugins: [...config.plugins, './plugins/with-ios-source-map'] };
};
