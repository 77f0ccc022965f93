import type { NavigatorScreenParams } from '@react-navigation/native';

export type HomeTabParameters = {
  Systems: { shouldFocusSearch?: boolean } | undefined;
  Reports: undefined;
  Monitoring: undefined;
  Settings: undefined;
};

export type MainStackParameters = {
  Home: NavigatorScreenParams<HomeTabParameters> | undefined;
  SystemDetail: { systemId: string; tab?: 'overview' | 'documents' | 'reports' | 'live' };
  PointChart: { systemId: string; pointId: string };
  Scanner: undefined;
  PdfViewer: { systemId: string; documentId: string };
  ReportDetail: { reportId: string };
  AddPhotos: { reportId: string; source: 'camera' | 'library' | 'drafts' };
  PhotoViewer: { reportId: string; photoId: string };
};

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` and the screens' props without an import from this layer.
    interface RootParamList extends MainStackParameters {}
  }
}
