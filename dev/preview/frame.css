body {
  margin: 0;
}

#app {
  display: flex;
  height: 100dvh;
  overflow: clip;
}

/* A phone's scroll bars take no room, and it has no scroll anchoring. */
body > div * {
  scrollbar-width: none;
  overflow-anchor: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* An inactive screen keeps its layout and scroll offset on a phone. With
   react-native-screens' `display: none`, a list would measure both as zero. */
#app div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  visibility: hidden;
}

#panel {
  display: none;
}

/* What the phone would show outside the app: a dialer, a share sheet, a push. */
.outside {
  position: absolute;
  z-index: 10000;
  inset: 8px 8px auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: #2b2b2b;
  color: #fff;
  font: 13px/18px Lato-Regular;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

button.outside {
  display: grid;
  gap: 2px;
  box-shadow: 0 6px 20px #00000055;
  cursor: pointer;

  small {
    color: #ffb366;
    font-size: 12px;
  }

  strong {
    font: 15px/20px Lato-Bold;
  }
}

p.outside {
  margin: 0;
  pointer-events: none;
}

@media (min-width: 800px) {
  body {
    --height: min(844px, 100dvh - 48px);
    --top: calc(50dvh - var(--height) / 2);
    background: #f3ebe1;
  }

  /* The app, and the layer that each open sheet adds beside it. */
  body > div:not(:empty),
  #app {
    position: fixed;
    top: var(--top);
    left: calc(50% - 370px);
    width: 390px;
    height: var(--height);
    border-radius: 28px;
    contain: paint;
  }

  #app {
    box-shadow:
      0 0 0 10px #2b2b2b,
      0 24px 60px #2b2b2b55;
  }

  #panel {
    display: block;
    position: fixed;
    top: var(--top);
    left: calc(50% + 60px);
    width: 320px;
    max-height: var(--height);
    overflow-y: auto;
  }
}
