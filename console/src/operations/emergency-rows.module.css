.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  padding: 12px 16px 12px 12px;
  border-inline-start: 4px solid transparent;

  & + & {
    border-top: var(--hairline);
  }

  &[data-unacknowledged='true'] {
    border-inline-start-color: var(--color-danger);
    background: var(--color-danger-tint);
  }
}

.summary {
  flex: 1 1 220px;
  min-width: 0;
}

/* Makes the whole row the link's target. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.actions {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  justify-content: space-between;
  gap: 8px;
  margin-inline-start: auto;
}

.members {
  width: 100%;
  border: var(--hairline);
}
