// The cloud of whichever phone a test runs as: iCloud, or Google Drive behind Google's sign-in.
import { google } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createDriveFolder } from '@/lib/device/drive/driveFolder';

import { createDrive } from './driveStandIn';
import { iCloud } from './iCloudStandIn';

function emptyICloud() {
  iCloud.reset();
  return {
    elsewhere: iCloud.elsewhere,
    setSignedIn: (isSignedIn) => (iCloud.isSignedIn = isSignedIn),
    setFull: (isFull) => (iCloud.isFull = isFull),
    clear: () => [iCloud.here, iCloud.server].forEach((files) => files.clear()),
  };
}

function emptyDrive() {
  const drive = createDrive();
  const user = { user: { email: 'me@example.com' }, scopes: google.askedScopes };
  global.fetch = drive.fetch;
  return {
    elsewhere: createDriveFolder({ baseUrl: drive.url, fetchToken: async () => drive.token })
      .folder,
    setSignedIn: (isSignedIn) => (google.user = isSignedIn ? user : null),
    setFull: (isFull) => (drive.isFull = isFull),
    clear: () => drive.files.forEach(drive.remove),
  };
}

/** `elsewhere` is the same folder as another phone has it. */
export function signInToEmptyCloud() {
  const account = Platform.OS === 'ios' ? emptyICloud() : emptyDrive();
  account.setSignedIn(true);
  return account;
}
