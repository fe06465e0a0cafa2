.row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr));
  gap: 16px;
}

.readout {
  padding: 12px 16px;
  border: 1px solid var(--tone, var(--color-divider));
  border-radius: 4px;
  background: var(--color-panel);
}

.caption {
  composes: caption from global;
  color: var(--color-secondary-text);
}

.value {
  color: var(--tone, var(--color-text));
  font: 700 3rem / 3.5rem var(--mantine-font-family);
}
