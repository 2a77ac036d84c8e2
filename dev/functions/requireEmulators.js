// Without these variables the Admin SDK would contact Google instead of the emulators.
if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set.');
}
// The Firebase CLI does not pass this variable on when it discovers the functions.
process.env.METADATA_SERVER_DETECTION = 'none';
