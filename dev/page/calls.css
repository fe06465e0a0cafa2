.call {
  margin-top: 8px;
  padding: 10px;
  border: 1px solid var(--accent);
  border-radius: 4px;
  background: var(--panel);
  overflow-wrap: anywhere;
}
.call-keys {
  display: flex;
  gap: 6px;
  margin-top: 8px;
}
