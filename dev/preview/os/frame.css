@import '../insets.css';

.phone-column,
.phone-body,
.phone-screen {
  width: 100%;
  height: 100dvh;
}

.phone-screen {
  position: relative;
  overflow: clip;
  background: light-dark(#f4f7f7, #091216);
  color: var(--text);
  font-size: 14px;
}

/* A frame whose color scheme differs from its document's gets an opaque white background. */
.phone-screen > iframe {
  color-scheme: light;
}

.system-bars,
.system-bars > * {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

.status-bar,
.home-bar {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  height: var(--top-inset);
  mask-position: left, right;
  mask-repeat: no-repeat;
  mask-size: contain;
}

.home-bar {
  width: 120px;
  height: 4px;
  margin: auto auto 8px;
  border-radius: 2px;
}

.home-screen {
  position: absolute;
  inset: 0;
  padding: 96px 32px;
  background: linear-gradient(160deg, #27496d, #142850 55%, #0c7b93);
  color: #fff;
}

.home-screen button {
  display: grid;
  justify-items: center;
  gap: 6px;
}

@media (width >= 760px) {
  .phone-column {
    /* tan(atan2(a, b)) is the unitless ratio of two lengths. */
    --scale: min(1, tan(atan2(100dvh - 40px, 868px)));
    position: sticky;
    top: 0;
    flex: none;
    width: calc(414px * var(--scale));
  }

  .phone-body {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 414px;
    height: 868px;
    padding: 12px;
    border-radius: 58px;
    background: #0a0e10;
    box-shadow:
      inset 0 0 0 1px #8a979d,
      inset 0 0 0 4px #2d373c,
      0 30px 60px -16px #06302b80;
    /* Playwright allows for `transform` when it clicks in a frame, but not for `scale`. */
    transform: translate(-50%, -50%) scale(var(--scale));
  }

  .phone-body::before,
  .phone-body::after {
    content: '';
    position: absolute;
    top: 190px;
    right: -3px;
    width: 4px;
    height: 60px;
    border-radius: 0 3px 3px 0;
    background: #46535a;
  }

  .phone-body::after {
    top: 290px;
    height: 110px;
  }

  .phone-screen {
    height: 100%;
    border-radius: 46px;
  }

  .camera-cutout {
    width: 20px;
    height: 20px;
    margin: 16px auto;
    border-radius: 50%;
    background: radial-gradient(circle at 40% 40%, #22344a 12%, #05080a 45%);
  }

  .narrow-only {
    display: none;
  }
}
