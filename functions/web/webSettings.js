/** Every setting is optional. A missing one leaves out the link or association that needs it. */
export function readWebSettings(environment) {
  return {
    baseUrl: environment.WEB_BASE_URL?.replace(/\/$/, ''),
    appStoreUrl: environment.APP_STORE_URL,
    playStoreUrl: environment.PLAY_STORE_URL,
    appleTeamId: environment.APPLE_TEAM_ID,
    iosBundleId: environment.IOS_BUNDLE_ID,
    androidPackage: environment.ANDROID_PACKAGE,
    androidCertFingerprints: environment.ANDROID_CERT_FINGERPRINTS?.match(/[^\s,]+/g) ?? [],
  };
}
