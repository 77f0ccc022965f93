@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('poppins-latin-400-normal.woff2') format('woff2');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('poppins-latin-600-normal.woff2') format('woff2');
}

:root {
  --gradient-start: #0b4f4a;
  --gradient-end: #06302b;
  --ring: #2dd4bf29;
  --surface: #ffffff;
  --field: #f4f7f7;
  --field-outline: #7d8e96;
  --on-surface: #0f1c22;
  --on-surface-variant: #4d5e66;
  --primary: #0f766e;
  --on-primary: #ffffff;
  --error: #b91c1c;
  --error-container: #fde5e5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient-start: #11443f;
    --gradient-end: #0a2523;
    --surface: #111d23;
    --field: #19282f;
    --field-outline: #5f747e;
    --on-surface: #f2f7f8;
    --on-surface-variant: #9db0b8;
    --primary: #2dd4bf;
    --on-primary: #06302b;
    --error: #fb8a8a;
    --error-container: #3d1e22;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100vh;
  min-height: 100dvh;
  background:
    repeating-radial-gradient(
      circle at 50% 60px,
      transparent 0 95px,
      var(--ring) 96px,
      transparent 97px
    ),
    linear-gradient(var(--gradient-start), var(--gradient-end));
  font:
    400 0.875rem / 1.5 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: grid;
  justify-items: center;
  padding: 28px 0 24px;
  color: #ffffff;
  font-size: 1.5rem;
  font-weight: 600;
}

main {
  flex: 1;
  width: 100%;
  padding: 28px 24px;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  color: var(--on-surface-variant);
}

h1,
label,
strong {
  color: var(--on-surface);
  font-weight: 600;
}

h1 {
  margin-bottom: 4px;
  font-size: 1.5rem;
  line-height: 1.3;
}

label {
  display: block;
  margin: 16px 0 6px;
}

/* iOS zooms into a field whose text is smaller than 16 px. */
input,
button {
  width: 100%;
  min-height: 52px;
  font: inherit;
  font-size: 1rem;
}

input {
  padding: 0 16px;
  border: 1px solid var(--field-outline);
  border-radius: 14px;
  background: var(--field);
  color: var(--on-surface);
}

input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

button {
  margin-top: 24px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

#error {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--error-container);
  color: var(--error);
}

.hint,
.footnote {
  margin-top: 8px;
  font-size: 0.75rem;
}

.footnote {
  margin-top: 20px;
  text-align: center;
  text-wrap: balance;
}

@media (min-width: 520px) {
  main {
    flex: none;
    max-width: 420px;
    margin-bottom: 32px;
    padding: 32px;
    border-radius: 28px;
  }
}
