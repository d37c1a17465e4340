:root {
  --card: #211d28;
  --fill: #2e2937;
  --outline: #36303f;
  --text: #e6dcd0;
  --muted: #a79db0;
  --accent: #dcab79;
  --on-accent: #17141c;
  --danger: #e8968b;
  color: var(--text);
  font:
    15px/1.35 Figtree-Regular,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

h1,
h2,
strong,
.chip,
.link,
.code {
  font-family: Figtree-SemiBold, sans-serif;
  font-weight: normal;
}

button,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

button:disabled {
  opacity: 0.6;
  cursor: progress;
}

select {
  width: 160px;
  padding: 6px 8px;
  border-radius: 8px;
  background: var(--fill);
}

strong {
  display: block;
}

[role='alert'] {
  color: var(--danger);
}

[role='status'] {
  color: var(--accent);
}

[role='switch'] {
  width: 44px;
  height: 26px;
  border-radius: 13px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle, var(--text) 9px, transparent 10px) left / 26px no-repeat
    #554d61;
  transition: background-position 120ms;

  &:checked {
    background: radial-gradient(circle, var(--on-accent) 9px, transparent 10px) right / 26px
      no-repeat var(--accent);
  }
}

.preview {
  --phone-height: min(864px, 100vh - 32px);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  padding: 0 24px;
}

.phone {
  flex: none;
  width: 410px;
  height: var(--phone-height);
  padding: 10px;
  border-radius: 36px;
  background: #050407;
  box-shadow:
    0 0 0 1.5px #463f52,
    0 24px 60px #0008;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 26px;
  }
}

.panel {
  flex: 0 1 760px;
  height: var(--phone-height);
  overflow-y: auto;
  color-scheme: dark;
  scrollbar-width: thin;

  header {
    display: flex;
    align-items: center;
    gap: 14px;
    padding-top: 8px;
  }

  svg {
    flex: none;
    width: 46px;
    fill: var(--accent);
  }

  h1 {
    font-size: 22px;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
  column-gap: 20px;
}

.section-heading {
  display: flex;
  align-items: baseline;
  gap: 16px;
  margin: 20px 4px 6px;

  h2 {
    flex: 1;
    font-size: 16px;
  }
}

.card {
  max-height: 440px;
  overflow-y: auto;
  border-radius: 14px;
  background: var(--card);
  overflow-wrap: anywhere;
  scrollbar-width: thin;

  > * {
    padding: 12px 16px;
  }

  > * + * {
    border-top: 1px solid var(--outline);
  }
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  min-height: 63px;
}

button.row:hover {
  background: #ffffff08;
}

.muted {
  color: var(--muted);
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}

.link {
  padding: 4px 0;
  color: var(--accent);
  font-size: 14px;
  text-decoration: none;

  &:hover {
    text-decoration: underline;
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}

.chip {
  flex: none;
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--fill);
  color: var(--accent);
  font-size: 13px;

  &.selected {
    background: var(--accent);
    color: var(--on-accent);
  }
}

.code {
  flex: none;
  color: var(--accent);
  font-size: 22px;
  letter-spacing: 2px;
  user-select: all;
}

.shared-text {
  white-space: pre-wrap;
}
