@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';
@import 'maplibre-gl/dist/maplibre-gl.css';
@import './panel/panel.css';
@import './panel/surfaces/surfaces.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* The font name that the app's map layers request from the phone's glyph server. */
@font-face {
  font-family: 'Noto Sans Regular';
  src: url('@fontsource/roboto/files/roboto-latin-400-normal.woff2');
}

body {
  height: 100vh;
  margin: 0;
  overflow: hidden;
  background: #06070f;
  color: #fff;
  color-scheme: dark;
  font-family: Roboto, sans-serif;
}

/* A phone draws no focus ring around a text field. */
#app input,
#app textarea {
  outline: none;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
}

/* The label lies in the status bar, or in a strip of its own without one. */
.data-label {
  position: fixed;
  z-index: 1;
  inset: 0 0 auto;
  margin: 0;
  color: #aaaacc;
  font-size: 10px;
  letter-spacing: 0.5px;
  line-height: max(14px, env(safe-area-inset-top));
  text-align: center;
  pointer-events: none;
}

.data-label ~ #app {
  top: max(0px, 14px - env(safe-area-inset-top));
}

.preview-error {
  position: fixed;
  inset: auto 0 0;
  margin: 0;
  padding: 16px;
  background: #300c12;
}

.framed {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  overflow-x: auto;
}

.framed .data-label {
  font-size: 12px;
  line-height: 28px;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 100px);
  padding: 18px 8px;
  border: 2px solid #2a2a4a;
  border-radius: 32px;
  background: #000;
}

.phone.landscape {
  width: 844px;
  height: 390px;
  padding: 8px 18px;
}

.map {
  position: absolute !important;
  inset: 0;
  isolation: isolate;
}

.map-marker {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
}

button.map-marker {
  cursor: pointer;
}

div.map-marker,
.map-marker > * {
  pointer-events: none;
}

/*
 * A covered screen keeps its layout, as on a phone. The web stack hides it with
 * `display: none`, and a sheet measured at height 0 moves to its first snap point.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
