.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--min-column-width)), 1fr));
  gap: 16px;
}
