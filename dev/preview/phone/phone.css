:root {
  --status-bar-height: 32px;
  --gesture-bar-height: 24px;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  position: relative;
  display: flex;
}
body[data-closed='true'] #root {
  visibility: hidden;
  opacity: 0;
}
body {
  --bar-color: #1b1b1f;
  --keyboard-color: #e8eaf0;
  --key-color: #fff;
}
body[data-dark='true'] {
  --bar-color: #fff;
  --keyboard-color: #1d1f24;
  --key-color: #363940;
}

/* Android draws Roboto, transient scroll bars and no outline around a text field. */
body *:not(.font-mono) {
  font-family: 'Roboto Variable', sans-serif;
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so the element that reads them gets the bars' heights. */
body > [style*='safe-area-inset'] {
  padding: var(--status-bar-height) 0 var(--gesture-bar-height) !important;
}

[data-text]::after {
  content: attr(data-text);
}

.home-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: 88px 16px 48px;
  background: linear-gradient(
    160deg,
    color-mix(in srgb, var(--wallpaper) 85%, black),
    color-mix(in srgb, var(--wallpaper) 35%, black)
  );
}
.home-icons {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  row-gap: 24px;
  color: #fff;
  font-size: 12px;
}
.home-icons span {
  display: grid;
  justify-items: center;
  gap: 6px;
}
.home-icons img {
  width: 56px;
  height: 56px;
}
.home-dock {
  display: flex;
  gap: 8px;
}
.home-screen .home-dock button {
  flex: auto;
  height: 52px;
  border-radius: 26px;
  background: #fff;
  color: #1b1b1f;
  font-size: 15px;
  font-weight: 500;
}

.status-bar,
.gesture-bar,
.keyboard {
  position: fixed;
  inset-inline: 0;
  z-index: 10000;
  color: var(--bar-color);
}
.status-bar {
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 4px 24px 0;
  font-size: 14px;
  font-weight: 500;
  pointer-events: none;
}
.gesture-bar {
  bottom: 10px;
  width: 108px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
  background: currentColor;
  pointer-events: none;
}
.keyboard {
  bottom: 0;
  box-sizing: border-box;
  display: grid;
  gap: 8px;
  padding: 10px 4px;
  background: var(--keyboard-color);
  font-size: 20px;
  user-select: none;
  translate: 0 calc(-1 * var(--gesture-bar-height));
  box-shadow: 0 var(--gesture-bar-height) var(--keyboard-color);
}
.keyboard div {
  display: flex;
  justify-content: center;
  gap: 5px;
}
.keyboard span {
  display: grid;
  place-items: center;
  width: calc(10% - 5px);
  border-radius: 6px;
  background: var(--key-color);
  cursor: pointer;
}
.keyboard span[data-text=' '] {
  width: 60%;
}
