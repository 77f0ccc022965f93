import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { ZoomablePhotoImage } from '../../components/photos/ZoomablePhotoImage';
import { usePhotoFile } from '../../hooks/usePhotoFile';
import type { LocalPhoto } from '../../services/outbox/overlay';
import { useTheme } from '../../theme/ThemeProvider';

/** Only the current page loads its original, which then covers the thumbnail. */
export function ViewerPage({ photo, isCurrent }: { photo: LocalPhoto; isCurrent: boolean }) {
  const { colors } = useTheme();
  const { data: uri, isPending, isLoadingError } = usePhotoFile(photo, 'thumbnail');
  return (
    <>
      {isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
      {isLoadingError && <IconTile icon="cloud" tone="neutral" size={88} />}
      {uri !== undefined && <PhotoImage uri={uri} resizeMode="contain" />}
      {isCurrent && <OriginalImage photo={photo} />}
    </>
  );
}

function OriginalImage({ photo }: { photo: LocalPhoto }) {
  const uri = usePhotoFile(photo, 'original').data;
  return uri !== undefined && <ZoomablePhotoImage uri={uri} />;
}
