import Share from 'react-native-share';
import type { ShareSheet } from '../shareSheet';
import { convertPathToUri } from './fileUri';

export function createShareSheet(): ShareSheet {
  return {
    async shareFiles(paths, mediaType) {
      const urls = paths.map(convertPathToUri);
      // On Android `urls` always sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      const files = urls.length === 1 ? { url: urls[0] } : { urls };
      await Share.open({ ...files, type: mediaType, failOnCancel: false });
    },
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
  };
}
