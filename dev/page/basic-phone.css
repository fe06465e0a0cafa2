.basic-phone .handset {
  padding: 10px;
}
/* A reversed column stays scrolled to its newest text. */
.basic-phone .texts {
  display: flex;
  flex-direction: column-reverse;
  height: 220px;
  overflow-y: auto;
}
.basic-phone .texts p {
  width: fit-content;
  max-width: 90%;
  margin-bottom: 6px;
  padding: 4px 8px;
  border-radius: 4px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.basic-phone .hint {
  color: var(--secondary);
}
.basic-phone .received {
  border: 1px solid var(--divider);
  background: var(--panel);
}
.basic-phone .texts .sent {
  margin-left: auto;
  color: var(--on-accent);
  background: var(--accent);
}
.basic-phone form {
  display: flex;
  gap: 6px;
}
.basic-phone input {
  flex: 1;
  min-width: 0;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 4px;
  color: inherit;
  font: inherit;
  background: var(--panel);
}

@media (width < 1400px) {
  .basic-phone {
    order: 1;
    max-width: 400px;
  }
}
