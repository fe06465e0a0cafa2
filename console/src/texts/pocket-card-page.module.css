.sheet {
  display: flex;
  flex-wrap: wrap;
  gap: 4mm;
  max-width: 176mm;
}

/* Folded once, it is the size of a bank card. Black on white in either theme, as it prints. */
.card {
  display: grid;
  align-content: start;
  gap: 2mm;
  width: 85.6mm;
  min-height: 108mm;
  padding: 4mm;
  border: 1px dashed black;
  color: black;
  background: white;
  font-size: 8pt;
  line-height: 1.3;
  break-inside: avoid;

  & :is(p, dl, dd) {
    margin: 0;
  }
}

.number {
  font-size: 17pt;
  font-weight: 700;
}

.command {
  display: grid;
  grid-template-columns: 23mm 1fr;
  gap: 2mm;
  padding: 1.2mm 0;
  border-top: 1px solid black;

  & dt {
    font-size: 9pt;
    font-weight: 700;
  }
}
