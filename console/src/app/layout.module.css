.shell {
  display: flex;
  min-height: 100dvh;
}

.skipLink {
  position: fixed;
  z-index: var(--mantine-z-index-max);
  inset: 8px auto auto 8px;
  padding: 12px 16px;
  border-radius: 4px;
  background: var(--color-accent);
  color: var(--color-accent-on);
  font-weight: 700;

  &:not(:focus) {
    clip-path: inset(50%);
  }
}

.sidebar {
  position: sticky;
  top: 0;
  flex: none;
  width: 240px;
  height: 100dvh;
  border-inline-end: var(--hairline);
}

.drawer {
  display: flex;
  flex-direction: column;
}

.drawerBody {
  flex: 1;
  min-height: 0;
  padding: 0;
}

.column {
  flex: 1;
  min-width: 0;
}

.header {
  position: sticky;
  z-index: var(--mantine-z-index-app);
  top: 0;
}

.topBar {
  display: none;
  align-items: center;
  gap: 8px;
  padding: 4px 16px 4px 8px;
  border-bottom: var(--hairline);
}

.main {
  padding: 24px 32px 48px;
  outline: none;

  &[aria-busy='true'] {
    opacity: 0.5;
    transition: opacity 0.2s 0.2s;
  }
}

@media screen and (width < 1100px) {
  .sidebar {
    display: none;
  }

  .topBar {
    display: flex;
  }

  .main {
    padding-inline: 16px;
  }
}

@media print {
  .shell {
    display: block;
  }

  .main {
    padding: 0;
  }
}
