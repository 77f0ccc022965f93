import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddPhotosScreen } from '../screens/AddPhotos/AddPhotosScreen';
import { PdfViewerScreen } from '../screens/PdfViewer/PdfViewerScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { PointChartScreen } from '../screens/PointChart/PointChartScreen';
import { ReportDetailScreen } from '../screens/ReportDetail/ReportDetailScreen';
import { ScannerScreen } from '../screens/Scanner/ScannerScreen';
import { SystemDetailScreen } from '../screens/SystemDetail/SystemDetailScreen';
import { HomeTabs } from './HomeTabs';
import type { MainStackParameters } from './parameters';

const Stack = createNativeStackNavigator<MainStackParameters>();

export function MainStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="SystemDetail" component={SystemDetailScreen} />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      {/* The full-width back swipe of iOS would compete with panning. The edge swipe remains. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="PointChart" component={PointChartScreen} />
        <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: 'fade', fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="AddPhotos" component={AddPhotosScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
