:root {
  color-scheme: light dark;
  --page: light-dark(#e9f0f0, #0c171b);
  --surface: light-dark(#ffffff, #17242a);
  --surface-variant: light-dark(#eef2f3, #223139);
  --outline: light-dark(#dde4e6, #30434c);
  --text: light-dark(#0f1c22, #f2f7f8);
  --secondary-text: light-dark(#4d5e66, #9db0b8);
  --primary: light-dark(#0f766e, #2dd4bf);
  --on-primary: light-dark(#ffffff, #06302b);
  --primary-container: light-dark(#ddf3f0, #123735);
  --error: light-dark(#b91c1c, #fb8a8a);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: radial-gradient(60% 70% at 28% 45%, light-dark(#c4e6e1, #11403c), transparent) fixed
    var(--page);
  color: var(--text);
  font:
    13px/1.45 'Poppins-Regular',
    sans-serif;
}

#root {
  display: flex;
  justify-content: center;
  gap: clamp(24px, 4vw, 72px);
  min-height: 100dvh;
  padding: 0 24px;
}

h1,
h2,
strong {
  font-family: 'Poppins-SemiBold', sans-serif;
  font-weight: normal;
}

small {
  color: var(--secondary-text);
  font-size: 12px;
}

button,
input,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  accent-color: var(--primary);
}

::placeholder {
  color: var(--secondary-text);
}

button:enabled {
  cursor: pointer;
}

button:enabled:active,
button:disabled {
  opacity: 0.55;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  outline: 0;
}

.glyph::before {
  content: attr(data-character);
  font-family: 'FontAwesome6Free-Solid';
  line-height: 1;
}

.app-icon {
  flex: none;
  width: 1em;
  height: 1em;
  padding: 0.14em;
  border-radius: 0.26em;
  background: #0b4f4a;
}

.button {
  padding: 7px 13px;
  border-radius: 99px;
  background: var(--primary-container);
  color: var(--primary);
  font-family: 'Poppins-Medium', sans-serif;
  text-decoration: none;
  white-space: nowrap;
}

.button.filled {
  background: var(--primary);
  color: var(--on-primary);
}

@media (width < 760px) {
  #root {
    padding: 0;
  }
}
