@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
}
html {
  color-scheme: light dark;
  overflow: hidden;
}
body {
  overflow: hidden;
  user-select: none;
}

/* As on a phone, a finger on the recording pad never scrolls the page. */
[aria-label='Pad'] {
  touch-action: none;
}

#faults {
  display: none;
}

/* With a mouse, the body becomes a phone. Its transform makes it hold the sheets too. */
@media (min-width: 700px) and (hover: hover) {
  html {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #5d626b;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 16px);
    border-radius: 24px;
    transform: translateZ(0);
  }
  #faults {
    display: grid;
    gap: 16px;
    width: 180px;
    color: white;
    font: 13px Inter-Regular;
  }
  #faults label {
    display: grid;
    gap: 4px;
  }
  #faults select {
    padding: 6px;
    font: inherit;
  }
}
