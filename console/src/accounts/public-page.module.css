.page {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: center;
  min-height: 100dvh;
  padding: 16px 16px 10dvh;
}

.card {
  overflow: hidden;
  border: var(--hairline);
  border-radius: 4px;
  background: var(--color-panel);
}

.header {
  composes: bezel from global;
  padding: 16px 24px;
  border-bottom: 2px solid var(--color-accent);
}
