:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #03130d;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* A phone marks a focused field with its caret alone. */
input,
textarea {
  outline: none;
}

@media (prefers-reduced-motion) {
  * {
    transition: none !important;
  }

  /* Paper's ripple. */
  [data-paper-ripple] {
    display: none;
  }
}

/* A tall phone has a camera cut-out and a home indicator. */
@media (min-height: 800px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  body::before,
  body::after {
    content: '';
    position: fixed;
    left: calc(50% - 60px);
    z-index: 10000;
    width: 120px;
    border-radius: 16px;
    pointer-events: none;
  }

  body::before {
    top: 10px;
    height: 30px;
    background: black;
  }

  body::after {
    bottom: 8px;
    height: 5px;
    background: #9ca3af;
  }
}

/*
 * react-native-safe-area-context measures the padding of a hidden element that
 * uses env(safe-area-inset-*), which is zero in a desktop browser.
 */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.camera-preview {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
  background: #d9d3c5;
}

.system-surface {
  box-sizing: border-box;
  border: 0;
  border-radius: 16px;
  background: #f3f4f6;
  box-shadow: 0 4px 24px #0008;
  color: #111827;
  font:
    15px/1.4 IBMPlexSansArabic-Regular,
    system-ui,
    sans-serif;
}

.system-surface :is(button, input) {
  min-width: 48px;
  min-height: 48px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  color: inherit;
  font: inherit;
}

.system-surface strong {
  display: block;
  font-family: IBMPlexSansArabic-SemiBold, system-ui, sans-serif;
}

.system-surface button {
  background: #dde0e5;
  cursor: pointer;
}

.system-banners {
  position: fixed;
  top: var(--inset-top);
  inset-inline: 8px;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.system-banner {
  display: grid;
  grid-template-columns: 1fr auto;
}

.system-banner button {
  background: none;
  text-align: start;
}

.system-sheet {
  position: fixed;
  inset: auto 8px calc(var(--inset-bottom) + 8px);
  z-index: 10000;
  display: grid;
  padding: 16px;
}

.system-sheet p {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-picker {
  pointer-events: auto;
}

.system-picker::backdrop {
  background: #0009;
}

.system-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.system-picker input {
  grid-column: 1 / -1;
}
