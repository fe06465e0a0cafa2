.timeline {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 16px;
  margin: 0;
  padding: 0;
}

.entry {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  padding: 8px 16px;

  & + & {
    border-top: var(--hairline);
  }
}

.note {
  white-space: pre-wrap;
}
