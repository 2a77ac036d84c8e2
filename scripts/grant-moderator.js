import { parseArgs } from 'node:util';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { moderatorEmailSchema } from '../functions/domain/moderation.js';
import { setModeratorRole } from '../functions/users/roles.js';
import { connectToTarget, resolveTarget, TARGET_OPTIONS } from './firebaseTarget.js';

const USAGE = `Usage: npm run grant-moderator -- EMAIL (--emulator | --project PROJECT_ID) [--revoke]

  --emulator    Change an account in the emulators that "npm run dev" starts.
  --project ID  Change an account in this Firebase project, with Application Default Credentials.
  --revoke      Remove the role instead of granting it.`;

const OPTIONS = {
  ...TARGET_OPTIONS,
  revoke: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

async function changeRole(emailArgument, options) {
  const { data: email } = moderatorEmailSchema.safeParse(emailArgument);
  if (!email) throw new Error(`EMAIL must be an e-mail address, received "${emailArgument}".`);
  const target = resolveTarget(options);
  const app = await connectToTarget(target);
  const context = { auth: getAuth(app), firestore: getFirestore(app) };
  await setModeratorRole.handler(context, { email, isModerator: !options.revoke });
  console.log(
    `${email} is ${options.revoke ? 'no longer' : 'now'} a moderator of ${target.projectId}.`,
  );
}

try {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (options.help) console.log(USAGE);
  else if (positionals.length !== 1) throw new Error(USAGE);
  else await changeRole(positionals[0], options);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
