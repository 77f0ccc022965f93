@import '../insets.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: 0;
}

/* As on a phone, a Text shrinks only when its style says so, and then even below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}

/* A multiline TextInput grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context measures this element's env() padding, which is 0 in a frame. */
body > div[style*='safe-area-inset'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* A covered stack screen keeps its size, as on a phone. Otherwise FlashList mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.viewfinder {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  overflow: hidden;
}

.viewfinder > img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.viewfinder.dimmed > img {
  filter: brightness(0.7);
}

.qr-label {
  position: relative;
  /* Centered in the frame that the scanner screen draws. */
  top: -12vh;
  width: 19vh;
  margin: 0;
  padding: 10px;
  border-radius: 8px;
  background: #fff;
  box-shadow: 0 4px 16px #0006;
  rotate: -3deg;
}

.qr-label img {
  display: block;
  width: 100%;
}

.pdf-view {
  flex: 1 1 0;
  min-height: 0;
  overflow: auto;
  user-select: none;
}

.pdf-pages {
  display: grid;
  box-sizing: border-box;
  gap: 8px;
  padding: 8px;
}

.pdf-page {
  position: relative;
  background: #fff;
  box-shadow: 0 1px 4px #0003;
}

.pdf-page canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
