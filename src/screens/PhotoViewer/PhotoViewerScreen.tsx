import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useReport } from '../../hooks/useReports';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ViewerContent } from './ViewerContent';

export function PhotoViewerScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['PhotoViewer']>) {
  const { reportId, photoId } = route.params;
  const { data: report, state } = useReport(reportId);
  const photos = report?.photos ?? [];
  // The selection follows its photo. Once that is removed, the photo at the same index replaces it.
  const [selection, setSelection] = useState<{ id?: string; index: number }>({
    id: photoId,
    index: 0,
  });
  const matchIndex = photos.findIndex(({ id }) => id === selection.id);
  const index = matchIndex >= 0 ? matchIndex : Math.min(selection.index, photos.length - 1);
  const photo = photos[index];
  if (photo && (photo.id !== selection.id || index !== selection.index)) {
    setSelection({ id: photo.id, index });
  }
  useGoBackWhen(state !== 'loading' && !photo);

  return (
    <ThemeProvider colorScheme="dark">
      <ScreenLayout>
        {report && photo && (
          <ViewerContent
            report={report}
            photo={photo}
            index={index}
            onIndexChange={nextIndex => setSelection({ index: nextIndex })}
          />
        )}
      </ScreenLayout>
    </ThemeProvider>
  );
}
