const sharedColors = {
  navigation: '#0F1B2D',
  navigationRaised: '#2D3A4B',
  onNavigation: '#FFFFFF',
  onNavigationMuted: '#B6C2D3',
  accentOnNavigation: '#60A5FA',
  accentFill: '#2563EB',
  onAccent: '#FFFFFF',
  paper: '#FFFFFF',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...sharedColors,
    accent: '#2563EB',
    primaryButton: '#2D3A4B',
    background: '#F6F8FB',
    surface: '#FFFFFF',
    section: '#F1F5F9',
    canvas: '#E2E8F0',
    scrim: 'rgba(15, 27, 45, 0.55)',
    toast: '#0F1B2D',
    toastAction: '#60A5FA',
    border: '#E2E8F0',
    inputBorder: '#CBD5E1',
    text: '#0F172A',
    secondary: '#475569',
    muted: '#5B6B80',
    neutral: '#475569',
    neutralBackground: '#F1F5F9',
    success: '#065F46',
    successBackground: '#ECFDF5',
    warning: '#92400E',
    warningBackground: '#FFFBEB',
    danger: '#B91C1C',
    dangerBackground: '#FEF2F2',
    info: '#1D4ED8',
    infoBackground: '#EFF6FF',
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...sharedColors,
    accent: '#7DB4FB',
    primaryButton: '#2563EB',
    background: '#0A121F',
    surface: '#142236',
    section: '#1B2B42',
    canvas: '#060B14',
    scrim: 'rgba(0, 0, 0, 0.66)',
    toast: '#364A66',
    toastAction: '#B3D4FF',
    border: '#263850',
    inputBorder: '#3E526D',
    text: '#F1F5F9',
    secondary: '#C0CBDA',
    muted: '#9DACC0',
    neutral: '#C0CBDA',
    neutralBackground: '#22344D',
    success: '#6EE7B7',
    successBackground: '#0B352C',
    warning: '#FCD34D',
    warningBackground: '#3A2B0C',
    danger: '#FCA5A5',
    dangerBackground: '#431A1F',
    info: '#93C5FD',
    infoBackground: '#15305A',
  },
};

/** The parts of the bid total's cost bar, in both themes. */
export const COST_COLORS = {
  labor: '#2563EB',
  material: '#0D9488',
  equipment: '#7C3AED',
  subcontract: '#DB2777',
  markups: '#94A3B8',
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const TEXT_VARIANTS = {
  figure: { fontFamily: FONTS.semibold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };
export const RADIUS = { badge: 4, control: 6, card: 8, sheet: 12 };
export const TOUCH_TARGET = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const SHORT_LAYOUT_MAX_HEIGHT = 500;
export const TALL_LAYOUT_MIN_HEIGHT = 700;
export const FORM_MAX_WIDTH = 720;
export const FLOATING_SHADOW = { boxShadow: '0 4px 16px rgba(15, 27, 45, 0.22)' };
