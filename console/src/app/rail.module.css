.rail {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.groups {
  flex: 1;
  overflow-y: auto;

  @media (pointer: fine) and (max-height: 860px) {
    --control-height: 34px;
  }
}

.group:not(:has(.link)) {
  display: none;
}

.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding-inline: 13px 8px;
  border-inline-start: 3px solid transparent;
  color: var(--color-text);
  text-decoration: none;
  outline-offset: -2px;

  & > svg {
    flex: none;
    color: var(--color-secondary-text);
  }

  &:hover {
    background: var(--color-panel);
  }

  &[aria-current='page'] {
    border-color: var(--color-accent);
    background: var(--color-accent-tint);
    font-weight: 700;

    & > svg {
      color: var(--color-accent);
    }
  }
}

.label {
  flex: 1;
  min-width: 0;
}

.account {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  padding-inline-end: 4px;
  border-top: var(--hairline);

  & .link {
    min-height: 60px;
  }
}
