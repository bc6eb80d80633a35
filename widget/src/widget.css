:host {
  all: initial;
  --ground: #ffffff;
  --raised: #edf2f7;
  --ink: #0b1420;
  --muted: #55657a;
  --danger: #be2334;
  --accent: #17cbe8;
  --on-accent: #020406;
}
@media (prefers-color-scheme: dark) {
  :host {
    --ground: #0b1118;
    --raised: #1b2531;
    --ink: #f8fafc;
    --muted: #a3b1c4;
    --danger: #ff5d6e;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}
svg {
  width: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.55;
}
.launcher,
.panel {
  position: fixed;
  right: 16px;
  bottom: max(16px, env(safe-area-inset-bottom));
  z-index: 2147483000;
  box-shadow: 0 6px 28px #0004;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
.launcher {
  width: 56px;
  height: 56px;
}
.badge {
  position: absolute;
  top: -4px;
  right: -4px;
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--danger);
  color: var(--ground);
  font-size: 13px;
  font-weight: 700;
  line-height: 22px;
}
.panel {
  display: flex;
  flex-direction: column;
  width: min(380px, 100vw - 32px);
  height: min(560px, 100dvh - 32px);
  border: 1px solid var(--raised);
  border-radius: 20px;
  background: var(--ground);
  color: var(--ink);
}
.top,
form {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 10px 10px 16px;
}
.top {
  border-bottom: 1px solid var(--raised);
}
.top button {
  background: none;
  color: inherit;
}
h2 {
  flex: 1;
  overflow: hidden;
  font-size: 17px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.thread {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  overflow-y: auto;
  overscroll-behavior: contain;
}
.hint {
  margin: auto;
  color: var(--muted);
  text-align: center;
}
.message {
  display: grid;
  gap: 3px;
  justify-items: start;
  align-self: start;
  max-width: 85%;
}
.own {
  justify-items: end;
  align-self: end;
}
.message p,
.message a {
  padding: 11px 14px;
  border-radius: 18px;
  background: var(--raised);
  color: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.own p {
  background: var(--accent);
  color: var(--on-accent);
}
small {
  color: var(--muted);
  font-size: 12px;
}
.problem {
  color: var(--danger);
}
textarea {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  max-height: 120px;
  padding: 10px 14px;
  border: 1px solid var(--muted);
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  resize: none;
  field-sizing: content;
}
::placeholder {
  color: var(--muted);
}
