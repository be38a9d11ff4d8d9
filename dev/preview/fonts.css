@font-face {
  font-family: Lato-Regular;
  src: url('../../assets/fonts/Lato-Regular.ttf');
}
@font-face {
  font-family: Lato-Italic;
  src: url('../../assets/fonts/Lato-Italic.ttf');
}
@font-face {
  font-family: Lato-Bold;
  src: url('../../assets/fonts/Lato-Bold.ttf');
}
@font-face {
  font-family: Lato-BoldItalic;
  src: url('../../assets/fonts/Lato-BoldItalic.ttf');
}
@font-face {
  font-family: Lato-Black;
  src: url('../../assets/fonts/Lato-Black.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
