/* <body> is the phone's screen. A short window gets the insets of a phone without a notch. */
html {
  --inset-top: 20px;
  --inset-bottom: 0px;
  height: 100%;
  overflow: hidden;
  color-scheme: dark light;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

@media (min-height: 700px) {
  html {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

body {
  position: relative;
  height: 100%;
  margin: 0;
  overflow: clip;
  background: light-dark(#f5f5f2, #101014);
}

#root {
  display: flex;
  height: 100%;
}
#root * {
  scrollbar-width: none;
}
#root :is(input, textarea):focus {
  outline: none;
}

/* A phone's Switch has one thumbColor for both states. */
#root div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* react-native-safe-area-context measures an element whose padding is env(safe-area-inset-*). */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: absolute;
  z-index: 10000;
  color: light-dark(#14161a, #fff);
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6);
  font-weight: 600;
}

.status-bar::before {
  content: '9:41';
}

.home-indicator {
  inset: auto 33% calc(var(--inset-bottom) - 26px);
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-dialog {
  box-sizing: border-box;
  width: 290px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#fff, #2b2e38);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}
.system-dialog h2,
.device-panel h2 {
  margin: 0;
  font-size: 16px;
}
.system-dialog form {
  display: flex;
  gap: 8px;
}
.system-dialog button {
  flex: auto;
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#e9eae6, #414553);
  font: inherit;
  font-weight: 600;
}

.device-panel {
  display: none;
  position: fixed;
  left: calc(50% + 240px);
  width: 250px;
  gap: 12px;
}
.device-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.device-panel p {
  margin: 0;
  opacity: 0.75;
}

@media (min-width: 520px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dcded8, #2b2e38);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: calc(var(--inset-top) - 7px);
    box-shadow:
      0 0 0 8px #050506,
      0 24px 64px rgb(0 0 0 / 35%);
    /* Keeps fixed-position modals inside the phone. */
    contain: paint;
  }
}

@media (min-width: 1000px) {
  .device-panel {
    display: grid;
  }
}
