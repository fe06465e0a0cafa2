.panel {
  min-width: 0;
  border: var(--hairline);
  border-radius: 4px;
  background: var(--color-panel);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 16px;

  &:not(:last-child) {
    border-bottom: var(--hairline);
  }
}

.heading {
  flex: 1 1 auto;
  min-width: 0;

  /* A description wraps beside the actions instead of pushing them down. */
  &:has(> p) {
    flex-basis: 240px;
  }
}

.body {
  padding: 16px;
}
