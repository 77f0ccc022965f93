export const LIGHT_COLORS = {
  background: '#F4F7F7',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF2F3',
  outline: '#DDE4E6',
  onSurface: '#0F1C22',
  onSurfaceVariant: '#4D5E66',
  inverseSurface: '#0F1C22',
  onInverseSurface: '#FFFFFF',
  scrim: '#0912168C',

  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF3F0',
  ok: '#047857',
  okContainer: '#DFF5EB',
  warning: '#92400E',
  warningContainer: '#FDF0D5',
  warningFill: '#F59E0B',
  alarm: '#B91C1C',
  alarmContainer: '#FDE5E5',
  alarmFill: '#EF4444',
  info: '#1D4ED8',
  infoContainer: '#E3ECFD',
  neutral: '#4D5E66',
  neutralContainer: '#E6EBED',

  onGradient: '#FFFFFF',
  gradientInset: '#00000029',
  gradientAlarmInset: '#B91C1C',
  logo: '#2DD4BF',
  onLogo: '#06302B',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#091216',
  surface: '#111D23',
  surfaceVariant: '#19282F',
  outline: '#263841',
  onSurface: '#F2F7F8',
  onSurfaceVariant: '#9DB0B8',
  inverseSurface: '#F2F7F8',
  onInverseSurface: '#0F1C22',
  scrim: '#000000A6',

  primary: '#2DD4BF',
  onPrimary: '#06302B',
  primaryContainer: '#123735',
  ok: '#34D399',
  okContainer: '#12332C',
  warning: '#FBBF24',
  warningContainer: '#382E14',
  alarm: '#FB8A8A',
  alarmContainer: '#3D1E22',
  info: '#93B8FD',
  infoContainer: '#17294A',
  neutral: '#9DB0B8',
  neutralContainer: '#223139',
};

/** A text color that has a matching `${Tone}Container` background. */
export type Tone = 'primary' | 'ok' | 'warning' | 'alarm' | 'info' | 'neutral';

export type StatusTone = Exclude<Tone, 'primary' | 'info'>;
export type Gradients = Record<StatusTone, [start: string, end: string]>;

export const LIGHT_GRADIENTS: Gradients = {
  ok: ['#0F766E', '#0B4F4A'],
  warning: ['#B45309', '#78350F'],
  alarm: ['#B91C1C', '#7F1D1D'],
  neutral: ['#4D5E66', '#2B3940'],
};

export const DARK_GRADIENTS: Gradients = {
  ok: ['#11443F', '#0A2523'],
  warning: ['#553A0E', '#2A1D09'],
  alarm: ['#571A1D', '#2A1013'],
  neutral: ['#2B3D46', '#16232A'],
};
