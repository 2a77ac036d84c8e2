import { Timestamp, arrayRemove, arrayUnion } from 'firebase/firestore/lite';
import { getDocument, setDocument } from '../../common/firebase/documents';

const DEFAULT_SETTINGS = {
  disabledNotificationTopics: [],
  notificationsReadAt: 0,
  inviteCode: null,
};

function mergeSettings(firebaseClient, userId, fields) {
  return setDocument(firebaseClient, `userSettings/${userId}`, fields, { merge: true });
}

export async function getSettings(firebaseClient, userId) {
  return { ...DEFAULT_SETTINGS, ...(await getDocument(firebaseClient, `userSettings/${userId}`)) };
}

export function setTopicEnabled(firebaseClient, userId, { topic, isEnabled }) {
  const disabledNotificationTopics = isEnabled ? arrayRemove(topic) : arrayUnion(topic);
  return mergeSettings(firebaseClient, userId, { disabledNotificationTopics });
}

/** Marks every notification created up to `time`, in epoch milliseconds, as read. */
export function markNotificationsRead(firebaseClient, userId, time) {
  const notificationsReadAt = Timestamp.fromMillis(Math.ceil(time));
  return mergeSettings(firebaseClient, userId, { notificationsReadAt });
}
