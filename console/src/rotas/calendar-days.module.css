.days {
  margin: 0;
  padding: 0;
  list-style: none;
}

.day {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 6px 16px;

  & + & {
    border-top: var(--hairline);
  }
}

.date {
  flex: 0 0 96px;
}

.track {
  position: relative;
  flex: 1;
  height: 44px;
}

.segment {
  position: absolute;
  inset-block: 0;
  padding: 3px 6px;
  overflow: hidden;
  border: 1px solid var(--tone);
  background: var(--tone-tint);
  white-space: nowrap;

  &[data-gap='true'] {
    border-style: dashed;
  }
}

.now {
  position: absolute;
  inset-block: -6px;
  border-inline-start: 2px solid var(--color-text);
}
