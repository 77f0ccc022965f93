import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../photoPicker';
import { convertUriToPath } from './fileUri';

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(maxCount) {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        // Skips the picker's HEIC conversion, since the app encodes every picked photo itself.
        assetRepresentationMode: 'current',
      });
      const { assets = [], errorCode, errorMessage = '' } = response;
      if (errorCode) {
        throw new Error(`launchImageLibrary failed with errorCode "${errorCode}": ${errorMessage}`);
      }
      // Android versions without the photo picker use the document picker, which has no limit.
      return assets.slice(0, maxCount).flatMap(({ uri }) => (uri ? [convertUriToPath(uri)] : []));
    },
  };
}
