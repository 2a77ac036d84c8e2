export function getAppleAssociation({ appleTeamId, iosBundleId }) {
  const appDetails = {
    appIDs: [`${appleTeamId}.${iosBundleId}`],
    components: [{ '/': '/places/*' }, { '/': '/invites/*' }],
  };
  return { applinks: { details: appleTeamId && iosBundleId ? [appDetails] : [] } };
}

export function getAndroidAssociation({ androidPackage, androidCertFingerprints }) {
  if (!androidPackage || androidCertFingerprints.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
