.caption {
  composes: caption from global;
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--color-secondary-text);

  &::after {
    content: '';
    flex: 1;
    border-top: var(--hairline);
  }
}
