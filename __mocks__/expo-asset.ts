// An asset that ships in the app needs no download: it is already a file on the phone.
const actual = jest.requireActual('expo-asset');

actual.Asset.prototype.downloadAsync = async function () {
  return Object.assign(this, { localUri: this.uri, downloaded: true });
};

module.exports = actual;
