import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { useReport } from '../../hooks/useReports';
import { useCurrentUser, useSession } from '../../hooks/useSession';
import { createDraftEditor } from '../../services/photos/draftEditor';
import { getPhotoCapacity } from '../../services/photos/photoRules';

export type DraftFlow = ReturnType<typeof useDraftFlow>;

/** The state that the camera and review steps share. */
export function useDraftFlow(reportId: string) {
  const session = useSession();
  const editor = useMemo(() => createDraftEditor(session, reportId), [session, reportId]);
  const { activity, failure } = useStore(editor.store);
  const report = useReport(reportId, { isRefreshEnabled: false }).data;
  const drafts = useDraftPhotos(reportId);
  return {
    editor,
    activity,
    failure,
    report,
    drafts: drafts ?? [],
    isLoaded: drafts !== undefined,
    /** How many drafts the report can take. */
    capacity: getPhotoCapacity(report, useCurrentUser()),
  };
}
