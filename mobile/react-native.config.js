const fs = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = fs.existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

// The Crashlytics build phase fails without the plist, so Firebase is then not linked on iOS.
const unlinkedFirebase = {
  '@react-native-firebase/app': {platforms: {ios: null}},
  '@react-native-firebase/crashlytics': {platforms: {ios: null}},
};

module.exports = {dependencies: hasIosFirebaseConfig ? {} : unlinkedFirebase};
