.bar {
  composes: screen-only from global;
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 190px), 1fr));
  align-items: start;
  gap: 8px 12px;
}

.clearButton {
  place-self: end start;
}

.listInput {
  width: 32px;
  min-width: 32px;
}

@media (min-width: 480px) {
  .wide {
    grid-column: span 2;
  }
}
