import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useSession';
import type { LocalReport } from '../../services/outbox/overlay';
import { getPhotoCapacity } from '../../services/photos/photoRules';
import { Button } from '../Button';
import { MenuSheet } from '../MenuSheet';
import { useSnackbar } from '../Snackbar';
import { describeCapacity, PHOTO_LIMIT_MESSAGE } from './photoText';
import { useLibraryConsent } from './useLibraryConsent';

export function AddPhotoButton({ report }: { report: LocalReport }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const openSource = (source: 'camera' | 'library') =>
    navigation.navigate('AddPhotos', { reportId: report.id, source });
  const { requestConsent, consentSheet } = useLibraryConsent(() => openSource('library'));
  const capacity = getPhotoCapacity(report, useCurrentUser());

  function openMenu() {
    if (capacity > 0) setIsMenuVisible(true);
    else showSnackbar(`${PHOTO_LIMIT_MESSAGE} Remove one to add another.`);
  }

  return (
    <>
      <Button
        label="Add photo"
        icon="camera"
        variant="tonal"
        onPress={openMenu}
        style={styles.button}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title="Add photo"
        subtitle={describeCapacity(capacity)}
        items={[
          {
            icon: 'camera',
            label: 'Camera',
            description: 'Take a photo or a burst',
            onPress: () => openSource('camera'),
          },
          {
            icon: 'images',
            label: 'Photo library',
            description: 'Choose photos on this phone',
            onPress: requestConsent,
          },
        ]}
      />
      {consentSheet}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
