@font-face {
  font-family: Manrope-Medium;
  src: url('../../src/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../../src/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../src/assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

.preview {
  position: fixed;
  inset: 0;
  display: flex;
  color: theme('colors.ink');
  font-family: Manrope-Medium, sans-serif;
}

.preview.side-by-side {
  justify-content: center;
  gap: 28px;
  padding-left: 28px;
  background: theme('colors.navy-wash');
}

.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  background: theme('colors.page');
}

.side-by-side .phone {
  flex: 0 0 410px;
  align-self: center;
  height: min(864px, 100% - 24px);
  border: 10px solid theme('colors.navy-deep');
  border-radius: 40px;
  box-shadow: 0 24px 60px theme('colors.navy / 28%');
}

.phone main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  contain: paint;
  anchor-name: --screen;
}

/* react-native-web appends each <Modal> to the body; this keeps it within the app's screen. */
@supports (position-anchor: --screen) {
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    position-anchor: --screen;
    inset: anchor(top) anchor(right) anchor(bottom) anchor(left);
    contain: paint;
  }

  body:has(.side-by-side) > div:not(#root) {
    border-radius: 0 0 29px 29px;
  }
}

/* Lays <Text> out as Yoga does: it shrinks only when asked to, and then even below its longest word. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* As on a phone, text inputs have no focus ring, and a multiline one is as high as its text. */
.phone :is(input, textarea),
[aria-modal] :is(input, textarea) {
  outline: none;
}

.phone textarea {
  field-sizing: content;
}

/* react-native-web ignores the tab labels' `maxFontSizeMultiplier`. */
[role='tablist'] {
  --max-text-scale: 1.3;
}

.status-bar {
  display: flex;
  flex: 0 0 32px;
  align-items: center;
  justify-content: end;
  gap: 6px;
  padding: 0 20px;
}

.status-bar button {
  height: 24px;
  margin-right: auto;
  padding: 0 10px;
  border-radius: 12px;
  background: theme('colors.navy-wash');
  color: theme('colors.navy-light');
  font: 12px Manrope-Bold;
}

.viewfinder,
.pdf-pages {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.pdf-pages {
  overflow-y: auto;
  padding: 12px 12px 0;
}

.pdf-pages canvas {
  width: 100%;
  margin-bottom: 12px;
  background: white;
  box-shadow: 0 1px 6px theme('colors.black / 15%');
}
