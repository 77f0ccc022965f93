import { StyleSheet } from 'react-native';
import { PhotoImage } from './PhotoImage';

/** Laid out at twice its visible size, so that it is decoded with enough detail for zooming. */
export function ZoomablePhotoImage({ uri }: { uri: string }) {
  return <PhotoImage uri={uri} resizeMode="contain" style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { top: '-50%', left: '-50%', width: '200%', height: '200%', transform: [{ scale: 0.5 }] },
});
