import type {Hue} from '../domain/hue';

/** White text goes on `dark` only; coloured text on `tint` uses `darkest`. */
export interface HueSteps {
  tint: string;
  /** The ground behind an assistant, whose body has the `base` colour. */
  light: string;
  base: string;
  dark: string;
  darkest: string;
}

export const hues: Record<Hue, HueSteps> = {
  pink: {
    tint: '#FFE3EC',
    light: '#FFB8CF',
    base: '#FF6B9A',
    dark: '#D6336C',
    darkest: '#A61E4D',
  },
  teal: {
    tint: '#D5F6F2',
    light: '#A5EBE4',
    base: '#4ECDC4',
    dark: '#0B7F77',
    darkest: '#075E58',
  },
  blue: {
    tint: '#DCEFFF',
    light: '#A8D7FB',
    base: '#4DABF7',
    dark: '#1971C2',
    darkest: '#145591',
  },
  green: {
    tint: '#DDF8E1',
    light: '#AFEBB9',
    base: '#51CF66',
    dark: '#237F37',
    darkest: '#185C27',
  },
  yellow: {
    tint: '#FFF5CC',
    light: '#FFE999',
    base: '#FFD43B',
    dark: '#8F6400',
    darkest: '#6B4B00',
  },
  orange: {
    tint: '#FFE9D1',
    light: '#FFCD9A',
    base: '#FF922B',
    dark: '#C2470A',
    darkest: '#913406',
  },
  violet: {
    tint: '#EBE4FF',
    light: '#CDBDFD',
    base: '#9775FA',
    dark: '#6741D9',
    darkest: '#4C2FA8',
  },
  red: {
    tint: '#FFE3E3',
    light: '#FFBDBD',
    base: '#FF6B6B',
    dark: '#C92A2A',
    darkest: '#961F1F',
  },
};

export const colors = {
  background: '#F8F9FA',
  card: '#FFFFFF',
  border: '#E2E8F0',
  mutedSurface: '#EEF2F6',
  mutedIcon: '#B4BFCE',
  text: '#2D3748',
  secondaryText: '#5A677D',
  textOnBase: '#291F3D',
  textOnDark: '#FFFFFF',
  wordHighlight: '#FFEC99',
  /** `wordHighlight` on white, but it cannot hide the comma of a ș or ț in the line above. */
  translucentHighlight: 'rgba(255, 208, 0, 0.4)',
  star: '#FAB005',
  flame: '#F76707',
  headerPattern: 'rgba(255, 255, 255, 0.22)',
  scrim: 'rgba(43, 33, 64, 0.6)',
} as const;

/** The colours of a card or button: its face, its outline and its thick bottom edge. */
export interface SurfaceColors {
  face: string;
  outline: string;
  edge: string;
}

export const PLAIN_SURFACE: SurfaceColors = {
  face: colors.card,
  outline: colors.border,
  edge: colors.border,
};
export const MUTED_SURFACE: SurfaceColors = {
  face: colors.mutedSurface,
  outline: colors.border,
  edge: colors.border,
};

export function getTintSurface(hue: Hue): SurfaceColors {
  return {face: hues[hue].tint, outline: hues[hue].base, edge: hues[hue].base};
}

export function getBaseSurface(hue: Hue): SurfaceColors {
  return {face: hues[hue].base, outline: hues[hue].base, edge: hues[hue].dark};
}

export function getDarkSurface(hue: Hue): SurfaceColors {
  return {
    face: hues[hue].dark,
    outline: hues[hue].dark,
    edge: hues[hue].darkest,
  };
}
