:root {
  color-scheme: light dark;
  --muted: light-dark(#565b66, #a9aeba);
  --line: light-dark(#d5d8df, #383c45);
  --surface: light-dark(#fff, #1d2026);
}
body {
  margin: 0;
  background: light-dark(#eef0f4, #111317);
  font:
    14px/1.4 'Roboto Variable',
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}
iframe {
  width: 412px;
  height: clamp(640px, 100vh - 52px, 915px);
  border: 10px solid #24262b;
  border-radius: 36px;
}
.panel {
  display: grid;
  flex: 0 1 560px;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
header,
section:first-of-type {
  grid-column: 1 / -1;
}
header,
label,
.buttons {
  display: flex;
  align-items: center;
  gap: 8px;
}
h1 {
  margin: 0 auto 0 0;
  font-size: 20px;
  font-weight: 500;
}
h2 {
  margin: 0 0 8px;
  font-size: 14px;
}
section {
  padding: 14px 16px;
  border-radius: 10px;
  background: var(--surface);
}
p {
  margin: 0 0 8px;
  color: var(--muted);
  overflow-wrap: anywhere;
}
ol {
  max-height: 132px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
li {
  padding: 6px 0;
  border-top: 1px solid var(--line);
  color: var(--muted);
  overflow-wrap: anywhere;
}
li:first-child {
  color: inherit;
  font-weight: 500;
}
label {
  justify-content: space-between;
  min-height: 36px;
}
.buttons {
  flex-wrap: wrap;
}
button,
select {
  height: 32px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 6px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover {
  border-color: var(--muted);
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
}
