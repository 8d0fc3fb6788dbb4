// The real library, over a stand-in for RNGoogleSigninModule.java. It starts signed out.
import { NativeModules } from 'react-native';

const google = {
  /** What the person does on Google's screen: an email and the scopes allowed, or null to cancel. */
  choice: null,
  user: null,
};

const refusal = (code, message) => Object.assign(new Error(message), { code });
let tokenRequests = 0;

NativeModules.RNGoogleSignin = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' }),
  async configure({ scopes }) {
    google.askedScopes = scopes;
  },
  playServicesAvailable: async () => true,
  async signIn() {
    if (!google.choice) throw refusal('12501', 'Cancelled');
    const { email, scopes = google.askedScopes } = google.choice;
    return (google.user = { user: { email }, scopes });
  },
  signOut: async () => (google.user = null),
  getCurrentUser: () => google.user,
  getTokens: jest.fn(async () => {
    if (!google.user) throw refusal('getTokens', 'getTokens requires a user to be signed in');
    const request = ++tokenRequests;
    await Promise.resolve();
    if (request < tokenRequests)
      throw refusal('ASYNC_OP_IN_PROGRESS', 'A later call replaced this one');
    return { accessToken: 'first' };
  }),
  clearCachedAccessToken: jest.fn(async () => null),
};

module.exports = { ...jest.requireActual('@react-native-google-signin/google-signin'), google };
