// The real library, over the stand-ins for its Swift half and for ours.
require('../testing/iCloudStandIn');

module.exports = jest.requireActual('react-native-cloud-storage');
