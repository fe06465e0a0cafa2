.tabs {
  composes: screen-only from global;
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  margin-top: -16px;
  border-bottom: var(--hairline);

  & a {
    margin-bottom: -1px;
    padding-block: 12px;
    border-bottom: 2px solid transparent;
    color: var(--color-secondary-text);
    font-weight: 700;
    text-decoration: none;

    &:hover {
      color: var(--color-text);
    }

    &[aria-current] {
      border-color: var(--color-accent);
      color: var(--color-accent);
    }
  }
}
