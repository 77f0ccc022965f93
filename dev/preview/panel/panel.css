#controls {
  display: grid;
  flex: 0 1 760px;
  grid-template-columns: repeat(auto-fit, minmax(min(330px, 100%), 1fr));
  align-content: center;
  gap: 14px;
  min-width: 0;
  padding: 20px 0;
  font-size: 12px;
}

#controls > header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 14px;
  margin-bottom: 6px;
}

#controls > header div {
  flex: 1;
}

#controls h1 {
  font-size: 24px;
  line-height: 1.2;
}

.panel-column {
  display: grid;
  gap: 14px;
}

.panel-section {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 8px;
  min-width: 0;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 12px #0f1c220d;
}

.panel-section h2 {
  display: flex;
  gap: 8px;
  margin-bottom: 2px;
  font-size: 14px;
}

.panel-section h2 .glyph {
  width: 18px;
  color: var(--primary);
  text-align: center;
}

.panel-section dl div {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 2px 0;
}

.panel-section dt {
  color: var(--secondary-text);
}

.panel-section dd {
  user-select: all;
}

.panel-section input,
.panel-section select {
  width: 100%;
  min-width: 0;
  height: 32px;
  padding: 0 10px;
  border-radius: 10px;
  background: var(--surface-variant);
  text-overflow: ellipsis;
}

.panel-section select {
  border-right: 8px solid transparent;
}

.panel-section input[type='number'] {
  flex: 0 0 68px;
}

.field-row,
.choice-row {
  display: flex;
  align-items: center;
  gap: 6px;
}

.choice-row small {
  flex: 0 0 82px;
}

.choice-row div {
  display: flex;
  flex: 1;
  padding: 3px;
  border-radius: 99px;
  background: var(--surface-variant);
}

.choice-row button {
  flex: 1 1 auto;
  padding: 5px 4px;
  border-radius: 99px;
  color: var(--secondary-text);
  font-family: 'Poppins-Medium', sans-serif;
  white-space: nowrap;
}

.choice-row [aria-pressed='true'] {
  background: var(--surface);
  box-shadow: 0 1px 3px #0003;
  color: var(--primary);
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin-top: 4px;
}

@media (width < 760px) {
  #controls {
    position: fixed;
    inset: 0;
    align-content: start;
    padding: 16px;
    overflow: auto;
    background: var(--page);
  }

  #controls:not(:target) {
    display: none;
  }
}
