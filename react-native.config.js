module.exports = {
  dependencies: {
    // Its ML Kit dependency sends usage metrics to Google. iOS decodes QR codes with AVFoundation.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
