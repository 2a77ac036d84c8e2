/** Converts an Expo PermissionResponse. 'denied' means that the system will not ask again. */
export function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
