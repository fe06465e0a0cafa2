.phones {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
.phone {
  display: grid;
  gap: 8px;
}
.phone-title {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.handset {
  padding: 0 6px 6px;
  border: 1px solid var(--outline);
  border-radius: 20px;
}
.handset iframe {
  display: block;
  width: 100%;
  height: clamp(580px, 100vh - 290px, 820px);
  border: 0;
  border-radius: 0 0 14px 14px;
}
.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 28px;
  padding: 0 14px;
  font-size: 11px;
  font-weight: 700;
}
.status-bar time {
  flex: 1;
}

/* A frame takes its preferred color scheme from its element, and the bezel around it is always dark. */
@media (prefers-color-scheme: light) {
  .handset iframe {
    color-scheme: light;
  }
}

.controls {
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 4px;
  background: var(--panel);
}
.controls :is(.row, summary) {
  padding: 0 12px;
  border-top: 1px solid var(--divider);
  line-height: 34px;
}
.controls summary {
  color: var(--secondary);
  cursor: pointer;
}
.controls select {
  height: 34px;
  color: var(--accent);
  background: var(--panel);
  font-weight: 700;
  text-align: end;
}
.switches {
  display: flex;
}
.switches button {
  display: grid;
  flex: 1;
  place-items: center;
  gap: 2px;
  padding: 8px 0 6px;
}
.switches button + button {
  border-inline-start: 1px solid var(--divider);
}
.switches button:hover {
  color: var(--accent);
}
.switches button[aria-pressed='true'] {
  color: var(--panel);
  background: var(--caution);
  font-weight: 700;
}
