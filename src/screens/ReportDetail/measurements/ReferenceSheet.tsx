import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { getDisplayUnit } from '../../../components/points/pointDisplay';
import { ButtonRow } from '../../../components/reports/ButtonRow';
import { TextField } from '../../../components/TextField';
import { SAVE_FAILURE_MESSAGE } from '../../../hooks/useSaveFailureSnackbar';
import { useSession } from '../../../hooks/useSession';
import type { Measurement } from '../../../networking/generated/api';
import { MOTION_DURATION_MS, SPACING, TYPOGRAPHY } from '../../../theme/scales';
import { appendUnit } from '../../../utils/numberFormat';
import { TimeField } from '../TimeField';
import { formatDecimalInput, parseDecimalInput, toggleSign } from './decimalInput';

interface ReferenceSheetProps {
  reportId: string;
  /** The sheet is open while this is set. */
  measurement: Measurement | undefined;
  onClose: () => void;
}

interface InputError {
  message: string;
  /** The values that an ambiguous input can mean. */
  candidates?: number[];
}

export function ReferenceSheet({ reportId, measurement, onClose }: ReferenceSheetProps) {
  return (
    <BottomSheet
      isVisible={measurement !== undefined}
      onClose={onClose}
      title={measurement?.pointName ?? ''}>
      {measurement && <ReferenceForm reportId={reportId} measurement={measurement} />}
    </BottomSheet>
  );
}

function ReferenceForm({ reportId, measurement }: { reportId: string; measurement: Measurement }) {
  const { reference, asLeft } = measurement;
  const { clock, reportEditor } = useSession();
  const closeSheet = useCloseSheet();
  const [nowMs] = useState(clock.getTime);
  const [timeMs, setTimeMs] = useState(reference ? Date.parse(reference.measuredAt) : nowMs);
  const [input, setInput] = useState(reference ? formatDecimalInput(reference.value) : '');
  const [error, setError] = useState<InputError>();
  const unit = getDisplayUnit(measurement.pointName, measurement.unit);
  const inputRef = useRef<TextInput>(null);

  // `autoFocus` runs before an Android Modal's window has the focus, and so opens no keyboard.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function changeInput(text: string) {
    setInput(text);
    setError(undefined);
  }

  function saveReference(newReference: Measurement['reference']) {
    const change = { ...measurement, asFound: null, asLeft: null, reference: newReference };
    reportEditor.setReference(reportId, change).then(
      () => closeSheet(),
      () => setError({ message: SAVE_FAILURE_MESSAGE }),
    );
  }

  function saveValue(value: number) {
    const measuredAt = new Date(timeMs).toISOString();
    if (measuredAt === reference?.measuredAt) return saveReference({ ...reference, value });
    // Only the server knows the sensor's value at an earlier time.
    const sensorValue = timeMs === nowMs && asLeft ? asLeft.value : null;
    saveReference({ value, measuredAt, sensorValue });
  }

  function submitInput() {
    const candidates = parseDecimalInput(input);
    const [value] = candidates;
    if (value === undefined) setError({ message: 'Enter one number, such as 7.25 or 7,25' });
    else if (candidates.length === 1) saveValue(value);
    else setError({ message: 'Which of these do you mean?', candidates });
  }

  const candidateButtons = error?.candidates?.map(value => ({
    label: appendUnit(formatDecimalInput(value), unit),
    onPress: () => saveValue(value),
  }));
  return (
    <>
      <View style={styles.inputRow}>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            label="Handheld value"
            hint={unit}
            selectTextOnFocus
            inputMode="decimal"
            value={input}
            errorMessage={error?.message}
            onChangeText={changeInput}
            onSubmitEditing={submitInput}
          />
        </View>
        <View style={styles.signButton}>
          <IconButton
            icon="plus-minus"
            label="Change sign"
            variant="outlined"
            onPress={() => changeInput(toggleSign(input))}
          />
        </View>
      </View>
      {candidateButtons && <ButtonRow buttons={candidateButtons} />}
      <TimeField label="Measured" timeMs={timeMs} maxTimeMs={nowMs} onChange={setTimeMs} />
      <ButtonRow
        buttons={[
          reference !== null && {
            label: 'Remove',
            variant: 'destructive',
            onPress: () => saveReference(null),
          },
          { label: 'Save', variant: 'primary', onPress: submitInput },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  signButton: { paddingTop: TYPOGRAPHY.captionMedium.lineHeight + SPACING.xs },
});
