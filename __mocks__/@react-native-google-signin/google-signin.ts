// The real library, over a stand-in for RNGoogleSigninModule.java. It starts signed out.
import { NativeModules } from 'react-native';

const google = {
  /** What the person does on Google's screen: an email and the scopes allowed, or null to cancel. */
  choice: null,
  user: null,
};

NativeModules.RNGoogleSignin = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' }),
  async configure({ scopes }) {
    google.askedScopes = scopes;
  },
  playServicesAvailable: async () => true,
  async signIn() {
    if (!google.choice) throw Object.assign(new Error('Cancelled'), { code: '12501' });
    const { email, scopes = google.askedScopes } = google.choice;
    return (google.user = { user: { email }, scopes });
  },
  signOut: async () => (google.user = null),
  getCurrentUser: () => google.user,
  getTokens: jest.fn(async () => ({ accessToken: 'first' })),
  clearCachedAccessToken: jest.fn(async () => null),
};

module.exports = { ...jest.requireActual('@react-native-google-signin/google-signin'), google };
