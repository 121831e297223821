/* The app's design tokens (src/constants/colors.ts), and the base styles of elements. */

@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url(poppins-regular.woff2);
}
@font-face {
  font-family: Poppins;
  font-weight: 700;
  src: url(poppins-bold.woff2);
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f3f4f6, #141619);
  --surface: light-dark(#ffffff, #212429);
  --surface-muted: light-dark(#e9eaee, #2c3036);
  --border: light-dark(#e2e3e8, #33373e);
  --text: light-dark(#15171b, #f7f8fa);
  --text-muted: light-dark(#5c606a, #a6aab3);
  --on-inverse: light-dark(#ffffff, #15171b);
  --accent: #c3e35f;
  --on-accent: #15171b;
  --accent-text: light-dark(#4a6a00, #cdea75);
  --accent-soft: light-dark(#edf7ce, #2f3a17);
  --secondary: light-dark(#5257d6, #a3a6fa);
  --secondary-soft: light-dark(#ebecfe, #2b2d57);
  --warning: light-dark(#835a00, #fbd27a);
  --warning-soft: light-dark(#fff0cc, #42351a);
  --danger: light-dark(#bc2929, #ff8583);
  --danger-soft: light-dark(#fde7e7, #452124);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 15px/1.6 Poppins, 'Hiragino Sans', 'Noto Sans CJK JP', 'Yu Gothic UI',
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 28px;
  line-height: 38px;
}
h2,
h3 {
  font-size: 16px;
}
a {
  color: var(--secondary);
}
summary {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--secondary);
  outline-offset: 2px;
}

input,
select {
  min-height: 44px;
  max-width: 100%;
  padding: 8px 16px;
  border: 1px solid var(--text-muted);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 15px;
  font-weight: 400;
}

/* The browser's own arrow ignores padding, so two gradients draw one. */
select {
  appearance: none;
  padding-right: 36px;
  background: linear-gradient(45deg, transparent 50%, currentcolor 50%) right
      21px center / 5px 5px no-repeat,
    linear-gradient(135deg, currentcolor 50%, transparent 50%) right 16px center /
      5px 5px no-repeat,
    var(--surface);
}

input::file-selector-button {
  margin-right: 12px;
  padding: 4px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

input::placeholder {
  color: var(--text-muted);
}
input[type='checkbox'] {
  width: 24px;
  min-height: 24px;
  flex: none;
  accent-color: var(--accent);
}

.accent {
  --tone: var(--accent-text);
  --tone-soft: var(--accent-soft);
}
.secondary {
  --tone: var(--secondary);
  --tone-soft: var(--secondary-soft);
}
.warning {
  --tone: var(--warning);
  --tone-soft: var(--warning-soft);
}
.danger {
  --tone: var(--danger);
  --tone-soft: var(--danger-soft);
}
.neutral {
  --tone: var(--text-muted);
  --tone-soft: var(--surface-muted);
}

.muted {
  color: var(--text-muted);
  font-size: 13px;
}
.caption {
  color: var(--text-muted);
  font-size: 12px;
}
.user-text {
  white-space: pre-wrap;
  overflow: hidden;
}

.stack,
.stack-small {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack-small {
  gap: 8px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.centered {
  justify-content: center;
}
.bottom-aligned {
  align-items: flex-end;
}
.grow {
  flex: 1 1 200px;
}
