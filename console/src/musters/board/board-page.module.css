.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;

  @media (width >= 1280px) {
    grid-template-columns: minmax(0, 1fr) 320px;
  }
}

.aside {
  display: grid;
  gap: 16px;
}

/* Each readout is as wide as its figure needs, which for a headcount can be "5000/5000". */
.readouts {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;

  & > * {
    flex: 1 1 auto;
  }
}
