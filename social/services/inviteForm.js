import { inviteCodeSchema } from '@wendwell/functions/domain/invite';
import { z } from 'zod';

function extractCode(text) {
  return text.match(/\/invites\/(\w+)/)?.[1] ?? text;
}

/** Accepts the code, the invite link, or the whole shared message. */
export const inviteFormSchema = z.object({
  code: z.string().transform(extractCode).pipe(inviteCodeSchema),
});
