.button {
  --button-height-md: var(--control-height);
  --button-padding-x-md: 16px;
  font-weight: 700;
}

.inputWrapper {
  --input-height-md: var(--control-height);
}

.input:focus,
.input:focus-within {
  outline: 1px solid var(--input-bd);
  outline-offset: 0;
}

/* Mantine reddens the placeholder of an invalid field, where it passes for a value. */
.input::placeholder {
  color: var(--color-secondary-text);
}

.label {
  margin-bottom: 4px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}

.dialog,
.dropdown,
.notification {
  border: 1px solid var(--color-outline);
}

.dialogHeader {
  min-height: 0;
  margin-bottom: 16px;
  padding-block: 8px;
  padding-inline-end: 8px;
  border-bottom: var(--hairline);
}

.dialogTitle {
  font-size: var(--mantine-font-size-lg);
  font-weight: 700;
  line-height: var(--mantine-line-height-lg);
}

.notificationText {
  font-size: var(--mantine-font-size-md);
}

.tableHeader {
  composes: caption from global;
  color: var(--color-secondary-text);
  white-space: nowrap;
}
