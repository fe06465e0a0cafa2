/* Deliberately unlike the app, so that nobody takes the simulated system for a part of it. */
.system {
  position: fixed;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  color: #f2f2f5;
  color-scheme: dark;
  font:
    15px/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.system :is(h2, p) {
  margin: 0;
}
.system h2 {
  font-size: 19px;
  font-weight: 500;
}
.system :where(button, input) {
  color: inherit;
  font: inherit;
}
.system button {
  border: 0;
  cursor: pointer;
}
.system label {
  display: flex;
  justify-content: space-between;
}

.system-scrim {
  inset: 0;
  justify-content: center;
  padding: 24px;
  background: #0009;
}
.system-dialog {
  display: grid;
  gap: 16px;
  padding: 24px;
  border-radius: 26px;
  background: #2b2d33;
}
.system-message {
  padding: 10px 14px;
  border-radius: 18px 18px 4px;
  background: #1f5fbf;
  white-space: pre-wrap;
}
.system-actions {
  display: flex;
  gap: 8px;
}
.system-actions button {
  flex: 1;
  min-height: 48px;
  border-radius: 24px;
  background: #454852;
}

.system-banner {
  inset: 8px 8px auto;
  filter: drop-shadow(0 4px 12px #0008);
}
.system-notification {
  display: grid;
  gap: 2px;
  padding: 12px 18px;
  border-radius: 20px;
  background: #383a42;
  text-align: start;
}
.system-notification small {
  color: #c3c6d0;
  font-size: 12px;
}
.system-notification[data-urgency='emergency'] small {
  color: #ffb4ab;
}

.system-lock-screen {
  inset: 0;
  gap: 32px;
  padding: 64px 16px 32px;
  background: #15171d;
}
.system-lock-screen h2 {
  font-size: 32px;
  font-weight: 300;
  text-align: center;
}
.system-notification-list {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 8px;
  overflow-y: auto;
}
