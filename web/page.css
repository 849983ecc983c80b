@import '@fontsource-variable/inter/wght.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Gives each paragraph its own direction, as phones do, not that of the first. */
[dir='auto'] {
  unicode-bidi: plaintext;
}

/* A heading takes the focus after navigation, but is not a control. */
h1:focus,
h2:focus {
  outline: none;
}
