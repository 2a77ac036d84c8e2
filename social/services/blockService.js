import { where } from 'firebase/firestore/lite';
import { callFunction } from '../../common/firebase/callFunction';
import { getDocuments } from '../../common/firebase/documents';

export function getBlocks(firebaseClient, blockerId) {
  return getDocuments(firebaseClient, 'blocks', [where('blockerId', '==', blockerId)]);
}

export function setBlock(firebaseClient, { userId, isBlocked }) {
  return callFunction(firebaseClient, 'setBlock', { userId, isBlocked });
}
