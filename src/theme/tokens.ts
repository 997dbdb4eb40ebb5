import { Platform, type TextStyle, type ViewStyle } from 'react-native';

const ink = (strength: number): string => `rgba(33, 30, 41, ${strength})`;
const white = (strength: number): string => `rgba(255, 255, 255, ${strength})`;

export const colour = {
  text: ink(0.94),
  textSoft: ink(0.78),
  textQuiet: ink(0.66),
  line: ink(0.1),
  well: ink(0.055),
  pressed: ink(0.07),
  scrim: 'rgba(60, 50, 84, 0.28)',
  card: white(0.46),
  raised: white(0.7),
  edge: white(0.78),
  paper: '#FFFFFF',
  sheet: '#FAF7F8',
  dock: '#FBF9FC',
  graphite: '#2E2A37',
  graphiteTop: '#3B3644',
  graphiteBottom: '#26222E',
  onGraphite: '#FFFFFF',
  danger: '#8E3522',
  dangerWash: '#F7E4DF',
  washTop: '#FAF6F2',
  washBottom: '#E9EEF3',
  cream: '#F6E3C4',
  blush: '#F0C9CE',
  lilac: '#D8CFEC',
  sky: '#BFD6EA',
  sage: '#C7DBCD',
  amberDot: '#C4934E',
  violetDot: '#9283BF',
  greenDot: '#6E9C80',
} as const;

const GRAPHITE_GRADIENT = `linear-gradient(to bottom, ${colour.graphiteTop}, ${colour.graphiteBottom})`;

/** The surface of a main action. */
export const graphiteFill: ViewStyle = {
  backgroundColor: colour.graphite,
  [Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage']: GRAPHITE_GRADIENT,
};

/** The grounds of initials: twelve pastel hues, each in two depths. */
export const TINTS = [87, 78].flatMap((lightness) =>
  Array.from({ length: 12 }, (_, step) => `hsl(${step * 30 + 8}, ${lightness - 44}%, ${lightness}%)`),
);

export const space = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 22, xxl: 30 } as const;
export const corner = { field: 16, card: 24, panel: 30, pill: 999 } as const;

export const shadow = {
  control: '0 2px 6px rgba(60, 50, 84, 0.10)',
  card: '0 12px 20px -12px rgba(60, 50, 84, 0.30)',
  action: '0 8px 16px -8px rgba(38, 34, 46, 0.55)',
  floating: '0 8px 28px rgba(60, 50, 84, 0.20)',
} as const;

export const size = {
  touch: Platform.OS === 'android' ? 48 : 44,
  button: 50,
  dock: 66,
  /** From this width, list and detail sit side by side. */
  split: 600,
  /** The list's share, at the normal text size. */
  listPane: 370,
  page: 720,
  sheet: 560,
} as const;

const font = {
  regular: 'GolosText_400Regular',
  medium: 'GolosText_500Medium',
  semibold: 'GolosText_600SemiBold',
} as const;

export const ICON_FAMILY = 'NotebookIcons';

/** Titles are large already, and grow with the system's text size only this far. */
export const TITLE_SCALE_LIMIT = 1.4;

// Phones scale text by themselves. A browser does so only for sizes in rem.
const scaled = (points: number, limit: number): number =>
  Platform.OS === 'web' ? (`min(${points / 16}rem, ${points * limit}px)` as unknown as number) : points;

function face(family: string, points: number, leading: number, letterSpacing = 0, limit = 5): TextStyle {
  return {
    fontFamily: Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family,
    fontSize: scaled(points, limit),
    lineHeight: scaled(leading, limit),
    letterSpacing,
  };
}

export const typeface = {
  title: face(font.semibold, 29, 35, -0.9, TITLE_SCALE_LIMIT),
  heading: face(font.semibold, 21, 27, -0.5, TITLE_SCALE_LIMIT),
  cardTitle: face(font.semibold, 17, 22, -0.35),
  input: face(font.regular, 17, 23, -0.2),
  button: face(font.semibold, 15, 19, -0.2),
  body: face(font.regular, 15, 21, -0.1),
  chip: face(font.medium, 14, 18, -0.1),
  tile: face(font.medium, 13, 16, -0.2),
  caption: face(font.regular, 13, 18),
  label: { ...face(font.semibold, 11, 15, 1.4, TITLE_SCALE_LIMIT), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
