/**
 * What a colour means. `primary`: on or selected. `success`: off to save. `manual`: the user's
 * choice. `warning`: needs the user, or locked. Each tone has a `Soft` fill to stand on.
 */
export type Tone = 'primary' | 'success' | 'manual' | 'warning' | 'danger' | 'neutral';

/** The header band is dark in both schemes, so what stands on it has one value. */
const SHARED_COLORS = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C3D0F0',
  onHeaderSuccess: '#4ADE80',
  onHeaderWarning: '#FBBF24',
  headerInset: 'rgba(255, 255, 255, 0.09)',
  headerTrack: 'rgba(255, 255, 255, 0.15)',
  brand: '#2563EB',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F5F7FA',
  card: '#FFFFFF',
  /** The surface of a toast, which floats above cards. */
  raised: '#FFFFFF',
  inset: '#EDF0F5',
  border: '#E3E7ED',
  borderStrong: '#C5CCD8',
  scrim: 'rgba(8, 12, 24, 0.5)',
  shadow: 'rgba(16, 24, 40, 0.16)',
  text: '#101828',
  textSecondary: '#566174',
  header: '#12275E',
  /** Text and icons on the solid fill of any tone. */
  onTone: '#FFFFFF',
  primary: '#2360E8',
  primarySoft: '#E8F0FF',
  success: '#147A3A',
  successSoft: '#E4F8EA',
  manual: '#6D28D9',
  manualSoft: '#F2ECFF',
  warning: '#A85207',
  warningSoft: '#FFF4D9',
  danger: '#B91C1C',
  dangerSoft: '#FEECEC',
  neutral: '#566174',
  neutralSoft: '#EDF0F5',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#08090C',
  card: '#14161B',
  raised: '#23262F',
  inset: '#1E2129',
  border: '#262932',
  borderStrong: '#3D4250',
  scrim: 'rgba(0, 0, 0, 0.68)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  text: '#F4F6FA',
  textSecondary: '#9AA4B5',
  header: '#0E1B40',
  onTone: '#0A1226',
  primary: '#6EA3FF',
  primarySoft: '#17243F',
  success: '#4ADE80',
  successSoft: '#132B1E',
  manual: '#C4A7FF',
  manualSoft: '#251D3A',
  warning: '#FBBF24',
  warningSoft: '#30260D',
  danger: '#F87171',
  dangerSoft: '#351A1C',
  neutral: '#9AA4B5',
  neutralSoft: '#1E2129',
};
