import { usePdfShare } from './usePdfShare';
import { useSession } from './useSession';
import { useSystem } from './useSystems';

/** Reports its own failures. */
export function useDatasheetShare(systemId: string) {
  const { loadDatasheet } = useSession().documents;
  const systemName = useSystem(systemId, { isRefreshEnabled: false }).data?.name ?? systemId;
  const { sharePdf, progress } = usePdfShare();
  return {
    // The word comes first, because a long file name is cut at its end.
    shareDatasheet: () =>
      void sharePdf(`Datasheet ${systemName}`, options => loadDatasheet(systemId, options)),
    isPreparing: progress !== null,
  };
}
