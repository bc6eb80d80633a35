:host {
  all: initial;
  --ground: #ffffff;
  --raised: #edf2f7;
  --ink: #0b1420;
  --muted: #55657a;
  --danger: #be2334;
  --link: #06697f;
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
    --link: #17cbe8;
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
  flex: none;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.round {
  display: grid;
  place-items: center;
  width: 44px;
  padding: 0;
  border-radius: 50%;
}
.filled {
  background: var(--accent);
  color: var(--on-accent);
}
.link {
  color: var(--link);
  font-size: 14px;
}
button:active,
[aria-busy="true"],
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
  color-scheme: light dark;
}
.top,
.composer {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 8px;
}
.top {
  border-bottom: 1px solid var(--raised);
}
h2 {
  flex: 1;
  padding-left: 8px;
  overflow: hidden;
  font-size: 17px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.thread,
.fields {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  overflow-y: auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
}
.hint,
.status {
  margin: auto;
  padding: 0 16px;
  overflow-wrap: anywhere;
  text-align: center;
}
.status,
label {
  font-size: 14px;
}
.hint,
.muted {
  color: var(--muted);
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
.message .photo {
  padding: 0;
  overflow: hidden;
}
/* A fixed box, so that the thread does not jump as photos load. */
img {
  display: block;
  width: 200px;
  height: 150px;
  object-fit: cover;
}
small {
  font-size: 12px;
}
.problem {
  color: var(--danger);
}
label {
  display: grid;
  gap: 4px;
}
input,
textarea {
  min-width: 0;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid var(--muted);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 16px;
  resize: none;
}
.composer textarea {
  flex: 1;
  max-height: 120px;
  margin-right: 4px;
  border-radius: 22px;
  field-sizing: content;
}
::placeholder {
  color: var(--muted);
}
