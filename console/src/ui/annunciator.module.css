.annunciator {
  composes: caption from global;
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 3px 8px 3px 6px;
  border: 1px solid var(--tone);
  color: var(--tone);
  vertical-align: middle;
  white-space: nowrap;

  &[data-solid='true'] {
    background: var(--tone);
    color: var(--tone-on);
    print-color-adjust: exact;
  }
}
