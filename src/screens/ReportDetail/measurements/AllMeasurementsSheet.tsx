import { useState } from 'react';
import { BottomSheet, useCloseSheet, type BottomSheetProps } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SearchField } from '../../../components/SearchField';
import { normalizeText } from '../../../utils/search';
import { MeasurementTable, type MeasurementTableProps } from './MeasurementTable';

const PAGE_SIZE = 25;

export function AllMeasurementsSheet({
  isVisible,
  onClose,
  ...tableProps
}: MeasurementTableProps & Pick<BottomSheetProps, 'isVisible' | 'onClose'>) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title="All measurements">
      <SearchableTable {...tableProps} />
    </BottomSheet>
  );
}

function SearchableTable({ report, measurements, onSelectPoint }: MeasurementTableProps) {
  const closeSheet = useCloseSheet();
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const searchKey = normalizeText(searchText);
  const matches = measurements.filter(item => normalizeText(item.pointName).includes(searchKey));
  return (
    <>
      <SearchField
        label="Search points"
        placeholder="Point name"
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches.length === 0 && <Notice icon="magnifying-glass" message="No point has this name" />}
      <MeasurementTable
        report={report}
        measurements={matches.slice(0, rowLimit)}
        onSelectPoint={onSelectPoint && (pointId => closeSheet(() => onSelectPoint(pointId)))}
      />
      {matches.length > rowLimit && (
        <Button
          label="Show more points"
          variant="tonal"
          isCompact
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
