.scroller {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.toolbar,
.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
}

.toolbar {
  composes: screen-only from global;
  border-bottom: var(--hairline);
}

.footer {
  justify-content: space-between;
  border-top: var(--hairline);
}

.sortButton {
  composes: caption from global;
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: var(--control-height);
}

.pageButton {
  min-width: var(--control-height);
  height: var(--control-height);
  font-size: var(--mantine-font-size-sm);
}

.actions {
  composes: screen-only from global;
  width: 1%;
  padding-block: 4px;
  text-align: end;
  white-space: nowrap;
}

@media print {
  .scroller {
    overflow: visible;
  }
}
