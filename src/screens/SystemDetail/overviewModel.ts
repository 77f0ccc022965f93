import type { System, SystemComponent } from '../../networking/generated/api';
import { formatCalendarDate } from '../../utils/timeFormat';

export function getMasterData(system: System): { label: string; value: string }[] {
  return [
    { label: 'Serial number', value: system.serialNumber },
    { label: 'Type', value: system.systemType },
    { label: 'Installed', value: formatCalendarDate(system.installDate) },
    { label: 'Customer', value: system.customerName },
  ].map(({ label, value }) => ({ label, value: value || 'Not recorded' }));
}

/** With decimal points in every locale, as map apps expect. */
export function formatCoordinates({ lat, lng }: System): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function describeComponent({
  componentType,
  serialNumber,
  partNumber,
}: SystemComponent): string {
  return [componentType, serialNumber && `SN ${serialNumber}`, partNumber && `Part ${partNumber}`]
    .filter(Boolean)
    .join(' · ');
}
