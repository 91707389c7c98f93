const withAndroidFile = require('./withAndroidFile');

/** All that Expo's template and the libraries ask for. The app uses none of them. */
const permissions = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const removals = permissions.map(
  (name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
);

const manifest = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${removals.join('\n')}
</manifest>
`;

/** The release manifest outranks the others in the merge. Debug builds never read it, and still reach Metro. */
module.exports = function withoutPermissions(config) {
  return withAndroidFile(config, 'release/AndroidManifest.xml', manifest);
};
