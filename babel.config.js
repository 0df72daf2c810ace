const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Returns API_URL with no trailing slash, or null when it is not set. */
function readApiUrl(api) {
  const apiUrl = api.cache.using(() => process.env.API_URL ?? '');
  const platform = api.caller(caller => caller?.platform);
  const isPhoneRelease =
    api.env('production') && ['android', 'ios'].includes(platform);
  if (isPhoneRelease && !HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release bundle requires an https:// URL in API_URL: API_URL="${apiUrl}"`,
    );
  }
  return apiUrl.replace(/\/+$/, '') || null;
}

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      test: filename => Boolean(filename?.endsWith('httpTransport.ts')),
      plugins: [['transform-define', {'process.env.API_URL': readApiUrl(api)}]],
    },
  ],
  env: {
    // Bundles only the Paper components that the app imports.
    production: {plugins: ['react-native-paper/babel']},
  },
});
