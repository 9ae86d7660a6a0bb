const light = {
  brand: '#B8430B',
  brandDeep: '#7D2C05',
  onBrand: '#FFFFFF',
  /** The brand colour as text or a line on a page or card. */
  accent: '#A93C07',
  accentSoft: '#FCEBE0',
  page: '#F4F4F5',
  surface: '#FFFFFF',
  border: '#DDDEE2',
  text: '#15181F',
  muted: '#565B66',
  good: '#1B6B40',
  fair: '#A86A00',
  weak: '#7A1457',
  lift: '#1F55B5',
  liftSoft: '#E2EBFA',
  walk: '#0B6B66',
  walkSoft: '#DAF0EC',
  vehicle: '#66399E',
  vehicleSoft: '#ECE3F7',
  danger: '#B50F2E',
  alert: '#A50D29',
  alertOk: '#FFFFFF',
  onAlertOk: '#0F5230',
  alertCall: '#15181F',
  simulator: '#22262E',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.12)',
  /** From slow to fast. */
  speedBands: ['#E9A23B', '#E0711C', '#B8430B', '#6E1B3E'],
};

export type Colors = typeof light;
export type ColorName = Exclude<keyof Colors, 'speedBands' | 'shadow'>;

const dark: Colors = {
  ...light,
  brand: '#A63C0A',
  accent: '#FFA069',
  accentSoft: '#3A2215',
  page: '#101216',
  surface: '#1C1F25',
  border: '#353943',
  text: '#F3F4F6',
  muted: '#AAB0BB',
  good: '#6FD39B',
  fair: '#F2C14E',
  weak: '#FF8AD0',
  lift: '#8DB6FF',
  liftSoft: '#212E46',
  walk: '#6AD4C8',
  walkSoft: '#173835',
  vehicle: '#C9A8F5',
  vehicleSoft: '#33274A',
  danger: '#FF8FA0',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.5)',
  speedBands: ['#9A5A3C', '#D9691F', '#FFA04D', '#FFE9A8'],
};

export const PALETTES = { light, dark };

export const FONTS = { regular: 'Barlow-Regular', bold: 'Barlow-SemiBold', heavy: 'Barlow-Bold' };

export const TEXT_SIZES = {
  tiny: 12,
  small: 14,
  body: 17,
  title: 20,
  figure: 28,
  display: 44,
  smallHero: 62,
  hero: 120,
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const SIZES = {
  corner: 4,
  hairline: 1,
  icon: 22,
  badge: 40,
  touch: 48,
  header: 56,
  glove: 76,
  start: 132,
  sketch: 64,
  lowChart: 120,
  chart: 170,
  trace: 240,
  sparkline: 36,
  page: 520,
};
