const sharedColors = {
  favourite: '#FF5A5F',
  userLocation: '#4285F4',
  onCategory: '#101014',
  onPhoto: '#FFFFFF',
  photoOverlay: 'rgba(0, 0, 0, 0.6)',
  photoBackdrop: '#000000',
  textSelection: 'rgba(76, 199, 110, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const themes = {
  dark: {
    colorScheme: 'dark',
    colors: {
      ...sharedColors,
      background: '#101014',
      surface: '#1A1C22',
      tabBar: '#0D0F14',
      border: '#23262F',
      borderStrong: '#3A3E4A',
      skeleton: '#262933',
      text: '#FFFFFF',
      textSecondary: '#A8A8B3',
      accent: '#4CC76E',
      onAccent: '#07140B',
      accentSurface: '#16281D',
      danger: '#F87171',
      dangerSurface: '#35222A',
      warning: '#FBBF24',
      warningSurface: '#38311F',
      shadow: 'rgba(0, 0, 0, 0.4)',
    },
  },
  light: {
    colorScheme: 'light',
    colors: {
      ...sharedColors,
      background: '#F5F5F2',
      surface: '#FFFFFF',
      tabBar: '#FFFFFF',
      border: '#E3E4E0',
      borderStrong: '#C5C8C2',
      skeleton: '#E9EAE6',
      text: '#14161A',
      textSecondary: '#5B6270',
      accent: '#1B7430',
      onAccent: '#FFFFFF',
      accentSurface: '#E6F4EA',
      danger: '#B42318',
      dangerSurface: '#FCEBE9',
      warning: '#8A5A00',
      warningSurface: '#F8EFD9',
      shadow: 'rgba(20, 22, 26, 0.16)',
    },
  },
};

export const categoryColors = {
  accommodation: '#7AA7FF',
  restaurant: '#FF9F5A',
  activity: '#3FD0C0',
  ngo: '#FF8FB1',
  other: '#C4A7FF',
};

/** Foreground and background colour tokens of tags, icon tiles and banners. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  neutral: { foreground: 'textSecondary', background: 'skeleton' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tag: 8, input: 12, button: 14, photo: 14, card: 16, sheet: 22, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, input: 48 };

export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
};
