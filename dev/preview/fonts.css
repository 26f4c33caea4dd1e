/* As on the phone, each font file is a family under its PostScript name. */
@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../src/assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: 'Manrope-Medium';
  src: url('../../src/assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: 'Manrope-Regular';
  src: url('../../src/assets/fonts/Manrope-Regular.ttf');
}

@font-face {
  font-family: 'Manrope-SemiBold';
  src: url('../../src/assets/fonts/Manrope-SemiBold.ttf');
}

@font-face {
  font-family: 'Montserrat-Bold';
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}

@font-face {
  font-family: 'Montserrat-Regular';
  src: url('../../src/assets/fonts/Montserrat-Regular.ttf');
}

@font-face {
  font-family: 'Montserrat-SemiBold';
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

/* SvgText sets a bold weight on files that are already bold. */
svg {
  font-synthesis: none;
}
