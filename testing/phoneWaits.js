// Before the library's own clean-up, which first lets the app run on for a moment outside act().
afterEach(() => cleanupAsync());

const { cleanupAsync, configure } = require('@testing-library/react-native');

// A wait ends as soon as it is met, so only a test that fails pays for a long one.
configure({ asyncUtilTimeout: 30_000 });

// A toast stays until it is replaced or left behind, however slowly the test runs.
jest.mock('@/constants/timing', () => ({ TOAST_MS: { plain: 600_000, withAction: 600_000 } }));
