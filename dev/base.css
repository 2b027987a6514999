@font-face {
  font-family: 'Andika-Bold';
  src: url('../assets/fonts/Andika-Bold.ttf');
}
@font-face {
  font-family: 'Baloo2-ExtraBold';
  src: url('../assets/fonts/Baloo2-ExtraBold.ttf');
}
@font-face {
  font-family: 'Quicksand-Bold';
  src: url('../assets/fonts/Quicksand-Bold.ttf');
}
@font-face {
  font-family: 'Quicksand-SemiBold';
  src: url('../assets/fonts/Quicksand-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  user-select: none;
}
