.table :is(th, td):not(:first-child) {
  width: 18%;
  text-align: end;
}

/* Dense enough for the whole summary to fit on one sheet. */
@media print {
  .table :is(th, td) {
    height: auto;
    padding-block: 2px;
  }
}
