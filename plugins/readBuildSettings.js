import { z } from 'zod';

const requireText = () => z.string('is missing');
const requirePattern = (pattern, description) =>
  requireText().regex(pattern, `must be ${description}`);
const googleClientId = requirePattern(
  /^[\w-]+\.apps\.googleusercontent\.com$/,
  'an OAuth client ID',
);

const settingsSchema = z.object({
  IOS_BUNDLE_ID: requirePattern(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, 'a reverse domain name'),
  APPLE_TEAM_ID: requirePattern(/^[A-Z\d]{10}$/, '10 capital letters and digits'),
  ANDROID_PACKAGE: requirePattern(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'a Java package name'),
  GOOGLE_SERVICES_FILE: requireText(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requirePattern(/^[a-z][a-z\d-]+$/, 'a Firebase project ID'),
  EXPO_PUBLIC_FIREBASE_API_KEY: requireText(),
  EXPO_PUBLIC_WEB_BASE_URL: requirePattern(
    /^https:\/\/[\w.-]+\/?$/,
    'an https origin without a path',
  ),
  // A secret token (sk.) would be readable in the bundle.
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: requirePattern(/^pk\.\S+$/, 'a public token, starting with pk.'),
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: googleClientId,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleClientId,
});

const paymentSettings = {
  EXPO_PUBLIC_PAYMENT_SERVICE_URL: requirePattern(/^https:\/\/\S+$/, 'an https URL'),
  EXPO_PUBLIC_PAYMENT_PUBLIC_KEY: requireText(),
};

/** Returns the settings of .env.example from `environment`, or throws an error that names each invalid one. */
export function readBuildSettings(environment) {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const hasPayments = Object.keys(paymentSettings).some((name) => name in values);
  const schema = hasPayments ? settingsSchema.extend(paymentSettings) : settingsSchema;

  const { data: settings, error } = schema.safeParse(values);
  if (!error) return settings;
  const lines = error.issues.map(({ path: [name], message }) => `  ${name} ${message}`);
  throw new Error(['Invalid build settings (see .env.example):', ...lines].join('\n'));
}
