@import "@fontsource/barlow/latin-500.css";
@import "@fontsource/barlow/latin-700.css";
@import "@fontsource/barlow-semi-condensed/latin-700.css";
@import "./theme.css";
@import "./figure.css";

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  display: grid;
  grid-template: minmax(15rem, 1fr) auto / minmax(0, 1fr);
  min-height: 100vh;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  font: 500 1.0625rem/1.4 var(--text-font);
}

main {
  display: grid;
  gap: 20px;
  padding: 20px 16px;
}
.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

h1 {
  font: 700 2rem/1.125 var(--display-font);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
footer {
  color: var(--muted-text);
  font-size: 0.8125rem;
}

.brand {
  position: absolute;
  top: 16px;
  left: 16px;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 16px 6px 6px;
  border-radius: 999px;
  background: var(--card);
  box-shadow: 0 2px 8px rgb(0 0 0 / 18%);
  font: 700 1.25rem/1 var(--display-font);
}
.brand img {
  width: 32px;
  height: 32px;
  border-radius: 50%;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}
.label {
  color: var(--muted-text);
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.caption {
  color: var(--muted-text);
  font-size: 0.9375rem;
}

.card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
}
.readouts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 28px;
}
.readout {
  font: 700 2rem/1.125 var(--display-font);
  font-variant-numeric: tabular-nums;
}
.coordinates {
  font: 700 1.375rem/1.3 var(--display-font);
}

.compass {
  color: var(--muted-text);
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;
}
.compass span {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
}
.compass .icon {
  width: 30px;
  height: 30px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: var(--radius);
  background: var(--muted-surface);
  color: inherit;
  font: 700 1.125rem/1.2 var(--text-font);
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.compact {
  min-height: 48px;
  padding: 8px 12px;
  font-size: 1rem;
}
.button:active {
  opacity: 0.7;
}
.button:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.warning {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border-radius: var(--radius);
  background: var(--warning-surface);
  color: var(--warning-text);
  font-weight: 700;
}

@media (max-width: 359px) {
  .readouts {
    column-gap: 16px;
  }
  .readout {
    font-size: 1.5rem;
  }
  .button.compact {
    flex-grow: 1;
  }
}

@media (min-width: 720px) {
  body {
    grid-template: 1fr / minmax(0, 1fr) 28rem;
  }
  main {
    grid-template-rows: 1fr auto;
    align-items: center;
    padding: 32px;
  }
  h1 {
    font-size: 2.5rem;
  }
}
