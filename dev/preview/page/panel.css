h1,
h2,
p {
  margin: 0;
}

.panel-header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 14px;
  padding: 0 4px 6px;
}

.panel-header img {
  width: 48px;
}

.panel-header h1 {
  font-size: 24px;
  font-weight: 800;
  line-height: 28px;
}

.panel-header p,
.section h2 {
  display: flex;
  align-items: center;
  gap: 7px;
}

.panel-column,
.section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.section {
  flex-grow: 1;
  gap: 8px;
  padding: 16px 18px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
}

.section h2 {
  font-size: 16px;
}

.section h2 svg {
  color: var(--on-primary-container);
}

.hint,
.chips legend,
.selected-link output {
  color: var(--on-surface-variant);
  font-size: 13px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 26px;
  cursor: pointer;
}

button,
select {
  height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 17px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}

select,
.chips button {
  height: 30px;
  background: var(--surface-variant);
  color: var(--on-surface);
  font-weight: 500;
}

select {
  width: 150px;
  border-right: 10px solid transparent;
  padding-right: 0;
}

button.primary,
.chips button[aria-pressed='true'] {
  background: var(--primary);
  color: #ffffff;
}

button:hover:enabled {
  filter: brightness(0.95);
}

button:active:enabled {
  filter: brightness(0.88);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.button-grid button:last-child:nth-child(odd) {
  grid-column: 1 / -1;
}

.button-row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 6px;
  white-space: nowrap;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0 0;
  padding: 0;
  border: 0;
}

.chips legend {
  padding: 0 0 6px;
  font-weight: 600;
}

.selected-link {
  display: grid;
  gap: 10px;
  padding: 10px 12px 12px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--background);
  overflow-wrap: anywhere;
}

[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #ffffff 9px, transparent 10px) left / 24px no-repeat
    light-dark(#b4bad0, #3b4370);
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}
