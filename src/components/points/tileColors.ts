import type { ColorName, StatusTone } from '../../theme/colors';

/** A tile within its limits stays plain, so that the tinted ones stand out. */
export function getTileColors(
  tone: StatusTone,
  plainBackground: ColorName,
): Record<'background' | 'label' | 'value', ColorName> {
  return tone === 'ok'
    ? { background: plainBackground, label: 'onSurfaceVariant', value: 'onSurface' }
    : { background: `${tone}Container`, label: tone, value: tone };
}
