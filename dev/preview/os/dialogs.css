/* The OS has its own accent color, so that its dialogs are not mistaken for the app's. */
.scrim {
  --primary: light-dark(#1d4ed8, #a8c7fa);
  --on-primary: light-dark(#ffffff, #062e6f);
  --primary-container: light-dark(#e3ecfd, #22365c);
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: end;
  padding-top: var(--top-inset);
  background: #0009;
}

.scrim .button {
  padding: 12px 20px;
}

.sheet {
  display: flex;
  flex-direction: column;
  padding-bottom: var(--bottom-inset);
  overflow: auto;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
}

.sheet.full-height {
  flex: 1;
}

.sheet header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 8px 2px 24px;
}

.sheet h2 {
  font-size: 15px;
}

.sheet header button {
  width: 48px;
  height: 48px;
  font-size: 18px;
}

.sheet iframe {
  flex: 1;
  min-height: 0;
}

.sheet [type='checkbox'] {
  width: 22px;
  height: 22px;
}

.sheet-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 14px;
  padding: 14px 24px;
}

.browser-error {
  margin: auto;
  font-size: 17px;
}

.autofill {
  display: grid;
  grid-template-columns: repeat(4, auto);
  gap: 6px;
  padding: 8px 16px 4px;
  border-top: 1px solid var(--outline);
}

.autofill small {
  grid-column: 1 / -1;
  text-align: center;
}

.autofill .button {
  padding: 8px;
  font-size: 12px;
}

.permission-dialog {
  display: grid;
  gap: 6px;
  margin: auto 36px;
  padding: 24px;
  border-radius: 28px;
  background: var(--surface);
  text-align: center;
}

.permission-dialog .glyph {
  color: var(--primary);
  font-size: 24px;
}

.permission-dialog p {
  margin-bottom: 14px;
  font-size: 17px;
}

.fingerprint,
.fingerprint button {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 12px;
}

.fingerprint .glyph {
  display: grid;
  place-items: center;
  width: 84px;
  height: 84px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 44px;
}

.fingerprint p {
  min-height: 1lh;
  color: var(--error);
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 3px;
}

.photo-grid label,
.file-input {
  position: relative;
  cursor: pointer;
}

.photo-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}

.photo-grid input {
  position: absolute;
  top: 8px;
  left: 8px;
}

.file-input input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
}

.shared-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.shared-file .glyph {
  color: var(--primary);
  font-size: 32px;
}

.shared-file div {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: slide-up 200ms ease-out;
  }
}

@keyframes slide-up {
  from {
    translate: 0 100%;
  }
}
