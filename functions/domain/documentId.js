import { z } from 'zod';

export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Returns the id of a user's favourite, follow, block, open report or visit confirmation. */
export function getPairId(userId, otherId) {
  return `${userId}_${otherId}`;
}
