import { useState } from 'react';
import { BottomSheet, useCloseSheet, type BottomSheetProps } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { StatusLine } from '../../../components/reports/StatusLine';
import { useDraftPhotos } from '../../../hooks/useDraftPhotos';
import { useSaveFailureSnackbar } from '../../../hooks/useSaveFailureSnackbar';
import { useSession } from '../../../hooks/useSession';
import type { LocalReport } from '../../../services/outbox/overlay';
import { TimeField } from '../TimeField';
import { getDefaultArrivalTime, listSubmitNotes } from './submitRules';

interface SubmitSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'onClose'> {
  report: LocalReport;
}

export function SubmitSheet({ report, ...sheetProps }: SubmitSheetProps) {
  return (
    <BottomSheet
      {...sheetProps}
      title="Submit this report?"
      subtitle="It cannot be changed afterwards. The sensor values at these two times go into the report.">
      <SubmitForm report={report} />
    </BottomSheet>
  );
}

function SubmitForm({ report }: { report: LocalReport }) {
  const { clock, reportEditor } = useSession();
  const closeSheet = useCloseSheet();
  const showSaveFailure = useSaveFailureSnackbar();
  const draftPhotoCount = useDraftPhotos(report.id)?.length ?? 0;
  const [nowMs] = useState(clock.getTime);
  const [arrivalMs, setArrivalMs] = useState(getDefaultArrivalTime(report.firstEditedAt, nowMs));
  const [finishMs, setFinishMs] = useState(nowMs);

  function submitReport() {
    const times = {
      arrivedAt: new Date(arrivalMs).toISOString(),
      finishedAt: new Date(finishMs).toISOString(),
    };
    reportEditor.submitReport(report.id, times).catch(showSaveFailure);
  }

  return (
    <>
      <TimeField label="Arrived" timeMs={arrivalMs} maxTimeMs={finishMs} onChange={setArrivalMs} />
      <TimeField
        label="Finished"
        timeMs={finishMs}
        minTimeMs={arrivalMs}
        maxTimeMs={nowMs}
        onChange={setFinishMs}
      />
      {listSubmitNotes(report, finishMs - arrivalMs, draftPhotoCount).map(note => (
        <StatusLine key={note.text} {...note} />
      ))}
      <Button label="Submit report" onPress={() => closeSheet(submitReport)} />
      <Button label="Cancel" variant="neutral" onPress={closeSheet} />
    </>
  );
}
