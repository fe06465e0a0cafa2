.notice {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--tone);
  border-radius: 4px;
  background: var(--tone-tint);

  & > svg {
    margin-top: 2px;
    color: var(--tone);
  }
}
