/* The app's typeface and colour tokens, as in LOOK.md. */
@font-face {
  font-family: Montserrat;
  font-weight: 400;
  font-display: swap;
  src: url('Montserrat_400Regular.ttf');
}
@font-face {
  font-family: Montserrat;
  font-weight: 600;
  font-display: swap;
  src: url('Montserrat_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#fafafa, #0f1e21);
  --surface: light-dark(#ffffff, #172c30);
  --border: light-dark(#dcefec, #264e4a);
  --control-border: light-dark(#7c9694, #5e8581);
  --primary: #5bc4b3;
  --on-primary: #132727;
  --primary-text: light-dark(#2f6b62, #75d5c9);
  --primary-tint: light-dark(#e8f8f6, #1d3d3b);
  --heading: light-dark(#2b616e, #d3e5e9);
  --heading-tint: light-dark(#e9f2f4, #1d3940);
  --strong: light-dark(#204953, #e9f2f4);
  --body: light-dark(#4f4f4f, #ced4da);
  --caption: light-dark(#495057, #adb5bd);
  --warning: light-dark(#836b39, #ffd699);
  --warning-tint: light-dark(#fff8e1, #3a3018);
  --error: light-dark(#b3261e, #ff8a80);
  --error-tint: light-dark(#ffebee, #3d1f1d);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--body);
  font:
    16px/1.5 Montserrat,
    Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
}
h1,
h2,
strong,
label {
  color: var(--strong);
  font-weight: 600;
}
h1 {
  color: var(--heading);
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
a,
summary {
  color: var(--primary-text);
  font-weight: 600;
}
img {
  border-radius: 25%;
}
:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

label {
  display: grid;
  gap: 4px;
  font-size: 14px;
}
input,
button {
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--strong);
  font: inherit;
}
input {
  width: 100%;
  font-size: 16px;
  font-weight: 400;
}
button {
  cursor: pointer;
  font-size: 14px;
  font-weight: 600;
  line-height: 1.2;
  overflow-wrap: normal;
}
button:not(.text):hover {
  box-shadow: inset 0 0 0 1px currentColor;
}
button:active {
  opacity: 0.8;
}
button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}
button.danger {
  border-color: transparent;
  background: var(--error-tint);
  color: var(--error);
}
button.danger.filled {
  background: var(--error);
  color: var(--surface);
}
button.text {
  padding-inline: 8px 0;
  border: 0;
  background: none;
  color: var(--primary-text);
  white-space: nowrap;
}
