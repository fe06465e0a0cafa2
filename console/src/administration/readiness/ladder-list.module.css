.list {
  display: grid;
  gap: 8px;
  min-width: 200px;
  margin: 0;
  padding: 0;
  list-style: none;
}

tr:has(.list) {
  vertical-align: top;
}

.step {
  display: grid;
  grid-template-columns: 60px minmax(0, 1fr);
  align-items: baseline;
  gap: 8px;
}

.offset {
  color: var(--color-secondary-text);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.warning {
  display: flex;
  align-items: center;
  gap: 4px;
}
