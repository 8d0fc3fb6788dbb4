// Google Drive. Nothing here contacts Google until the person connects an account.
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { withSystemScreen } from './appActivity';
import type { Cloud, CloudFolder } from './cloudTypes';
import { createDriveFolder } from './drive/driveFolder';
import { DISCONNECTED } from './drive/driveRequests';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

GoogleSignin.configure({ scopes: [SCOPE] });

/** Google's consent screen lets a person sign in and still withhold the folder. */
function connectedEmail() {
  const account = GoogleSignin.getCurrentUser();
  return account?.scopes.includes(SCOPE) ? account.user.email : undefined;
}

/** Once access is revoked, each request for a token opens Google's consent screen. One no is enough. */
async function signOutIfDeclined(error: unknown): Promise<never> {
  if (!String(error).includes('user-rejected')) throw error;
  await GoogleSignin.signOut();
  throw new Error(DISCONNECTED);
}

const driveOf = (email: string) =>
  createDriveFolder({
    baseUrl: 'https://www.googleapis.com',
    async fetchToken(expired) {
      if (expired) await GoogleSignin.clearCachedAccessToken(expired);
      // A sync that is under way must not carry on in someone else's Drive.
      if (connectedEmail() !== email) throw new Error(DISCONNECTED);
      return (await GoogleSignin.getTokens().catch(signOutIfDeclined)).accessToken;
    },
  });

let opened: { email: string; folder: CloudFolder; stop: () => void } | undefined;

function close() {
  opened?.stop();
  opened = undefined;
}

export const cloud: Cloud | null = {
  name: 'Google Drive',
  async open() {
    const email = connectedEmail();
    if (opened?.email !== email) close();
    if (email) opened ??= { email, ...driveOf(email) };
    return opened?.folder ?? null;
  },
  account: {
    async connect() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const { type } = await withSystemScreen(() => GoogleSignin.signIn());
      if (type === 'cancelled' || connectedEmail()) return;
      await GoogleSignin.signOut();
      throw new Error('Sync needs its own folder in your Drive. Connect again and allow it.');
    },
    async disconnect() {
      close();
      await GoogleSignin.signOut();
    },
  },
};
