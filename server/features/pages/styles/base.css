* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: grid;
  grid-template-rows: auto 1fr auto;
  min-height: 100vh;
  background: var(--bg);
  color: var(--ink);
  font:
    0.9375rem/1.47 'Civar Text',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1,
h2 {
  font-weight: 900;
  line-height: 1.22;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.125rem;
}

a {
  color: inherit;
  text-decoration: none;
}

a:active {
  opacity: 0.7;
}

a:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

img {
  display: block;
  height: auto;
}

svg {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  fill: currentColor;
}

.hint,
.meta {
  color: var(--muted);
}

.meta {
  font-size: 0.8125rem;
  line-height: 1.38;
}

.accent {
  color: var(--link);
  font-size: 0.875rem;
  font-weight: 700;
}

.overline {
  color: var(--link);
  font-size: 0.75rem;
  font-weight: 900;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}

.multiline {
  white-space: pre-line;
}

.centered {
  justify-items: center;
  text-align: center;
}

@media (hover: hover) {
  a:hover b,
  .more:hover,
  .footer a:hover {
    text-decoration: underline;
  }

  .button:hover {
    box-shadow: inset 0 0 0 1.5px var(--link);
  }
}
