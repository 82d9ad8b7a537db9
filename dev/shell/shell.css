:root {
  --phone-width: 390px;
  --phone-height: min(100vh - 48px, 844px);
  --phone-radius: 26px;
  --panel-width: 400px;
  --gap: 48px;
}
.dev-shell {
  --page: #dde3e1;
  --card: #fff;
  --fill: #f0f3f2;
  --line: #d5dcd9;
  --text: #16201e;
  --muted: #4c5855;
  --accent: #0b6b5d;
  --bezel: #16201e;
  display: flex;
  flex: 1;
  min-width: 0;
}
@media (prefers-color-scheme: dark) {
  .dev-shell {
    --page: #060908;
    --card: #18211f;
    --fill: #222d2a;
    --line: #33403d;
    --text: #e6edeb;
    --muted: #a3b1ad;
    --accent: #7bd7c4;
    --bezel: #33403d;
  }
}
.dev-phone,
.dev-app {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  isolation: isolate;
}
/* A multi-line field grows with its text, as it does on a phone. */
.dev-app textarea {
  field-sizing: content;
}
/*
 * A covered screen keeps its layout, as it does on a phone. Under the navigator's `display: none`, a virtualized list
 * measures its rows as 0 high, so it mounts them all and loses its scroll position.
 */
.dev-app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
.dev-panel {
  display: none;
}

@media (min-width: 900px) {
  .dev-shell {
    align-items: center;
    justify-content: center;
    gap: var(--gap);
    background: var(--page);
  }
  .dev-phone,
  .dev-panel {
    flex: none;
    height: var(--phone-height);
  }
  .dev-phone {
    width: var(--phone-width);
    overflow: clip;
    border-radius: var(--phone-radius);
    box-shadow:
      0 0 0 9px var(--bezel),
      0 20px 48px #0005;
  }
  /* React Native's Modal renders into a child of the body. This lays that child over the phone. */
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    top: 50%;
    left: calc(50% - (var(--phone-width) + var(--gap) + var(--panel-width)) / 2);
    width: var(--phone-width);
    height: var(--phone-height);
    border-radius: var(--phone-radius);
    overflow: clip;
    translate: 0 -50%;
  }
  .dev-phone * {
    scrollbar-width: none;
  }
  .dev-panel {
    display: flex;
    flex-direction: column;
    gap: 12px;
    width: var(--panel-width);
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

.dev-ui {
  color: var(--text);
  color-scheme: light dark;
  direction: ltr;
  font:
    14px/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
.dev-ui :is(h2, h3, p, dl, dd, ul) {
  margin: 0;
  padding: 0;
}
.dev-ui h2 {
  font-size: 18px;
  font-weight: 500;
}
.dev-ui :is(h3, strong) {
  font-size: 15px;
  font-weight: 500;
}
.dev-ui :is(a, button, summary) {
  color: var(--accent);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
.dev-ui :is(button, input) {
  box-sizing: border-box;
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
}
.dev-ui button {
  overflow-wrap: normal;
}
.dev-ui button:hover {
  background: var(--line);
}
.dev-ui button:disabled {
  opacity: 0.5;
  cursor: default;
}
.dev-ui input {
  flex: 1;
  min-width: 0;
  color: inherit;
  font: inherit;
}
.dev-ui input[role='switch'] {
  flex: none;
  width: 40px;
  min-height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
  background: radial-gradient(circle, var(--card) 8.5px, transparent 9.5px) left / 24px no-repeat var(--muted);
}
.dev-ui input[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.dev-section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 14px;
  background: var(--card);
}
.dev-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.dev-hint {
  display: block;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
.dev-list {
  display: grid;
  gap: 8px;
  list-style: none;
}
.dev-ui details[open] summary {
  margin-bottom: 10px;
}
.dev-ui .dev-item {
  display: block;
  box-sizing: border-box;
  width: 100%;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  text-align: start;
}
.dev-fields {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 6px 14px;
  white-space: pre-wrap;
}
.dev-fields dt {
  color: var(--muted);
}

.dev-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: end;
  background: #0008;
}
.dev-dialog {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 45%;
  max-height: 90%;
  border-radius: 18px 18px 0 0;
  outline: 0;
  background: var(--card);
}
.dev-dialog-bar {
  display: grid;
  grid-template-columns: 80px 1fr 80px;
  align-items: center;
  padding: 8px;
  border-bottom: 1px solid var(--line);
  text-align: center;
}
.dev-ui .dev-dialog-bar button {
  min-height: 44px;
  background: none;
}
.dev-dialog-content {
  display: grid;
  gap: 16px;
  padding: 16px;
  overflow-y: auto;
}
