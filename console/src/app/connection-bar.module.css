.bar {
  /* The dark theme's amber is the brighter one, so both themes use it. */
  color-scheme: dark;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 16px 32px 12px;
  background: var(--color-caution);
  color: var(--color-caution-on);

  /* Frames the whole window, so that it shows from across a room. */
  &::after {
    content: '';
    position: fixed;
    inset: 0;
    border: 6px solid var(--color-caution);
    pointer-events: none;
  }
}

.text {
  flex: 1 1 200px;
}
