@import '../base.css';

body {
  overflow: hidden;
}

/* Phones draw no scroll bar beside the content. */
* {
  scrollbar-width: none;
}

/* Phones draw no focus ring around a text field. */
input,
textarea {
  outline: none;
}

.loading {
  display: grid;
  place-content: center;
  height: 100%;
  color: var(--on-surface-variant);
}

.layer {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.layer[inert] {
  visibility: hidden;
}

.system-bars {
  position: fixed;
  inset: 0;
  /* Above react-native-web's Modal. */
  z-index: 10000;
  color: var(--on-surface);
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 18px 30px 0 38px;
  font-size: 15px;
  font-weight: 600;
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.host-app {
  gap: 12px;
  padding: 56px 16px 44px;
  background: var(--background);
}

.host-address {
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
  color: var(--on-surface-variant);
  text-align: center;
}

.host-line {
  height: 14px;
  border-radius: 7px;
  background: var(--outline);
}

.host-line:nth-of-type(odd) {
  width: 68%;
}

.host-app img {
  width: 100%;
  border-radius: 16px;
}

.host-app button {
  height: 50px;
  margin-top: auto;
  border: 0;
  border-radius: 25px;
  background: var(--primary);
  color: #ffffff;
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  cursor: pointer;
}

.link-notice {
  position: fixed;
  inset: 56px 16px auto;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--on-surface);
  color: var(--surface);
  overflow-wrap: anywhere;
  pointer-events: none;
}

.link-notice strong {
  display: block;
}
