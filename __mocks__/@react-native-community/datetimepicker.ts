// The library's own JavaScript runs over a stand-in for Android's dialogs.
const { NativeModules } = require('react-native');

/** What the person will pick. Without it they cancel. */
const dialog = { picked: undefined };

const open = (action) => async () =>
  dialog.picked
    ? { action, timestamp: Number(dialog.picked), utcOffset: 0 }
    : { action: 'dismissedAction' };

for (const design of ['', 'Material']) {
  NativeModules[`RNC${design}DatePicker`] = { open: open('dateSetAction') };
  NativeModules[`RNC${design}TimePicker`] = { open: open('timeSetAction') };
}

module.exports = {
  __esModule: true,
  ...jest.requireActual('@react-native-community/datetimepicker'),
  dialog,
};
