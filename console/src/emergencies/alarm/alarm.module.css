.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding: 8px 32px;

  @media (width < 1100px) {
    padding-inline: 16px;
  }
}

.text {
  flex: 1 1 160px;
  min-width: 0;
}

.setupBar {
  composes: bar;
  padding-block: 4px;
  border-bottom: 1px solid var(--color-caution);
  background: var(--color-caution-tint);

  & > svg {
    color: var(--color-caution);
  }
}

.banner {
  composes: bar;
  border-bottom: 1px solid var(--color-danger);
  background: var(--color-danger-tint);
  color: var(--color-text);
  text-decoration: none;

  &[data-sounding='true'] {
    border-color: var(--color-alarm);
    background: var(--color-alarm);
    color: var(--color-alarm-on);
  }

  &:focus-visible {
    outline: 2px solid currentColor;
    outline-offset: -6px;
  }

  &:hover .action {
    text-decoration: underline;
  }
}

.action {
  display: flex;
  align-items: center;
  gap: 4px;
  font-weight: 700;

  @media (width < 480px) {
    display: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .banner[data-sounding='true'] > svg {
    animation: flash 1s step-end infinite;
  }
}

@keyframes flash {
  50% {
    opacity: 0.25;
  }
}
