// The bundled fonts and the text styles built on them.
import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Geist_800ExtraBold } from '@expo-google-fonts/geist/800ExtraBold';

export const FONT_ASSETS = {
  Geist_400Regular,
  Geist_600SemiBold,
  Geist_700Bold,
  Geist_800ExtraBold,
  GeistMono_400Regular,
};

export const FONTS = {
  regular: 'Geist_400Regular',
  semiBold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  extraBold: 'Geist_800ExtraBold',
  mono: 'GeistMono_400Regular',
};

/** The largest font scale that fits fixed bars and side-by-side layouts. */
export const COMPACT_FONT_SCALE = 1.4;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 34, lineHeight: 39, letterSpacing: -0.68 },
  displaySmall: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 32, letterSpacing: -0.56 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  captionSmall: {
    fontFamily: FONTS.mono,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};
