import { StyleSheet } from 'react-native';
import { FONTS } from './tokens';

const fontVariant = ['tabular-nums'];

export const TEXT_STYLES = StyleSheet.create({
  body: { fontFamily: FONTS.regular, fontSize: 15 },
  medium: { fontFamily: FONTS.medium, fontSize: 14 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  button: { fontFamily: FONTS.semibold, fontSize: 16 },
  control: { fontFamily: FONTS.semibold, fontSize: 14 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13 },
  label: { fontFamily: FONTS.semibold, fontSize: 13 },
  caption: { fontFamily: FONTS.medium, fontSize: 12 },
  section: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  title: { fontFamily: FONTS.semibold, fontSize: 17 },
  heading: { fontFamily: FONTS.semibold, fontSize: 19 },
  reading: { fontFamily: FONTS.bold, fontSize: 22, fontVariant },
  count: { fontFamily: FONTS.bold, fontSize: 28, fontVariant },
});
