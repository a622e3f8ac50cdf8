.panel {
  box-sizing: border-box;
  display: grid;
  gap: 12px;
  width: 340px;
  max-height: 100vh;
  padding-block: 16px;
  overflow-y: auto;
  color: var(--text);
  font:
    14px/20px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.panel :is(h1, h2, p) {
  margin: 0;
}

.panel h1 {
  font-size: 24px;
  line-height: 30px;
}

.panel h2 {
  display: flex;
  justify-content: space-between;
  font-size: 14px;
}

.panel :is(p, small) {
  color: var(--textSecondary);
  font-weight: 400;
}

.panel section {
  display: grid;
  gap: 8px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.panel .callout {
  padding: 12px;
  border-radius: 14px;
  color: var(--text);
  background: var(--amberTint);
}

.panel .row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel .row input {
  flex: 1;
  min-width: 0;
}

.panel .field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
}

.panel :is(button, select, input) {
  padding: 5px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  color: inherit;
  background: var(--muted);
  font: inherit;
}

.panel button:enabled {
  color: var(--primary);
  cursor: pointer;
}

.panel button:disabled {
  opacity: 0.45;
}

.panel button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primaryTint);
}

.panel input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.panel-toggle {
  display: none;
}

@media (max-width: 799px) {
  .panel-toggle {
    position: fixed;
    top: 22%;
    left: 0;
    z-index: 2;
    display: block;
    width: 14px;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 0 8px 8px 0;
    color: white;
    background: rgb(20 33 61 / 70%);
  }

  .panel-toggle::after {
    content: '›';
  }

  .panel-toggle[aria-expanded='true']::after {
    content: '‹';
  }

  .panel {
    position: fixed;
    inset: 0 auto 0 0;
    z-index: 1;
    align-content: start;
    max-width: 100%;
    padding-inline: 30px 12px;
    background: var(--background);
    box-shadow: 0 0 40px rgb(11 18 32 / 40%);
  }

  [data-open='false'] .panel {
    display: none;
  }
}
