import { CALLABLES } from '../../../functions/callables.js';
import { runCallable } from '../../../functions/runtime/runCallable.js';

/** Runs a callable in this process, with all its checks. `user` is from createUser, or null. */
export function callHandler(context, user, name, data) {
  const auth = user ? { uid: user.id, token: { role: user.role } } : undefined;
  return runCallable(context, { name, ...CALLABLES[name] }, { auth, data });
}
