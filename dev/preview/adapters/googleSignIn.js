import { showSystemDialog } from '../systemDialog';

const GOOGLE_ACCOUNT = {
  sub: 'preview-google-account',
  name: 'Noor Haddad',
  email: 'noor@wendwell.test',
  email_verified: true,
};

export const googleSignIn = {
  isAvailable: true,

  /** The Auth emulator accepts an ID token's claims as JSON in place of a signed token. */
  async getIdToken() {
    const choice = await showSystemDialog({
      title: 'Simulated Google account',
      lines: [GOOGLE_ACCOUNT.name, GOOGLE_ACCOUNT.email],
      buttonLabels: ['Cancel', 'Use this account'],
    });
    return choice === 'Use this account' ? JSON.stringify(GOOGLE_ACCOUNT) : null;
  },
};
