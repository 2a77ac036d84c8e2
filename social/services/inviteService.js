import { INVITE_CODE_LENGTH, createInviteCode } from '@wendwell/functions/domain/invite';
import { getRandomBytes } from 'expo-crypto';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';
import { getUser } from '../../auth/services/profileService';
import { callFunction } from '../../common/firebase/callFunction';
import { getDocument } from '../../common/firebase/documents';
import { getErrorReason } from '../../common/firebase/errors';
import { withTimeout } from '../../common/firebase/withTimeout';
import { getSettings } from './settingsService';

export function getInviteUrl(webBaseUrl, code) {
  return `${webBaseUrl}/invites/${code}`;
}

export async function getOrCreateInviteCode(firebaseClient, userId) {
  const settings = await getSettings(firebaseClient, userId);
  if (settings.inviteCode) return settings.inviteCode;

  const { firestore } = firebaseClient;
  const inviteCode = createInviteCode(getRandomBytes(INVITE_CODE_LENGTH));
  const batch = writeBatch(firestore)
    .set(doc(firestore, 'invites', inviteCode), { inviterId: userId, createdAt: serverTimestamp() })
    .set(doc(firestore, 'userSettings', userId), { inviteCode }, { merge: true });
  await withTimeout(batch.commit());
  return inviteCode;
}

/** Resolves to the profile of the user who owns `code`, or to null for an unknown code. */
export async function getInviter(firebaseClient, code) {
  try {
    const { inviterId } = await callFunction(firebaseClient, 'previewInvite', { code });
    return await getUser(firebaseClient, inviterId);
  } catch (error) {
    if (getErrorReason(error) === 'inviteNotFound') return null;
    throw error;
  }
}

/** Follows the user who owns `code`, and resolves to their profile. */
export async function acceptInvite(firebaseClient, code) {
  const { inviterId } = await callFunction(firebaseClient, 'acceptInvite', { code });
  return getUser(firebaseClient, inviterId);
}

/** Resolves to `{ inviterId }`, or to null when `userId` has accepted no invite. */
export function getInviteAcceptance(firebaseClient, userId) {
  return getDocument(firebaseClient, `inviteAcceptances/${userId}`);
}
