:root {
  color-scheme: light dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body,
.bezel {
  color: var(--text);
  background: var(--ground);
}
body {
  font:
    13px/18px B612,
    sans-serif;
}
.bezel {
  color-scheme: dark;
}
h1,
h2 {
  font-size: 17px;
  line-height: 24px;
}
button,
select {
  color: inherit;
  font: inherit;
  background: none;
  border: 0;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.caption {
  color: var(--secondary);
  font-size: 11px;
  font-weight: 700;
  line-height: 16px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.ruled {
  display: flex;
  align-items: center;
  gap: 8px;
}
.ruled::after {
  flex: 1;
  border-top: 1px solid var(--divider);
  content: '';
}
.annunciator {
  padding: 1px 6px;
  border: 1px solid var(--outline);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  color: var(--secondary);
}
.button {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 40px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 4px;
  color: var(--accent);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}
.button.solid {
  margin-block: 8px;
  margin-inline-start: 12px;
  border-color: var(--accent);
  color: var(--on-accent);
  background: var(--accent);
}
.button:hover {
  border-color: var(--text);
}
.button:disabled,
button:active {
  opacity: 0.6;
}

.masthead {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 2px 16px 2px 4px;
  border-bottom: 1px solid var(--divider);
}
.masthead-title {
  flex: 1 0 auto;
}
.clock {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 12px;
}
.readout {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 12px;
  border: 1px solid var(--divider);
}
.readout time {
  font:
    700 20px B612,
    sans-serif;
}
.warning {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 16px;
  color: var(--caution);
  background: var(--caution-tint);
}

.layout {
  display: grid;
  grid-template-columns: 280px minmax(0, 1250px);
  justify-content: center;
  gap: 24px;
  padding: 16px;
}
.guide {
  display: grid;
  align-content: start;
  gap: 24px;
  padding-top: 4px;
}
.exercises {
  display: grid;
  gap: 16px;
  padding: 12px 0 0;
  list-style: none;
  counter-reset: exercise;
}
.exercises li {
  display: grid;
  grid-template-columns: 22px 1fr;
  align-content: start;
  gap: 2px 12px;
  counter-increment: exercise;
}
.exercises li::before {
  border: 1px solid;
  color: var(--accent);
  font:
    700 12px/20px 'B612 Mono',
    monospace;
  text-align: center;
  content: counter(exercise);
}
.exercises h3 {
  font-size: 15px;
  line-height: 22px;
}
.exercises p {
  grid-column: 2;
  color: var(--secondary);
}
.accounts .row {
  padding: 8px 0;
  border-bottom: 1px solid var(--divider);
  font-size: 12px;
}
.accounts dd {
  color: var(--text);
  user-select: all;
}

@media (width < 700px) {
  .masthead {
    position: static;
  }
}

@media (width < 1400px) {
  .layout {
    grid-template-columns: minmax(0, 1250px);
    gap: 16px;
  }
  .guide {
    display: contents;
  }
  .exercises {
    grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  }
  .accounts {
    order: 1;
    max-width: 400px;
  }
}
