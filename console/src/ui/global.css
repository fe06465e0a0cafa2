:root {
  --control-height: 40px;
  --hairline: 1px solid var(--color-divider);
  color-scheme: light dark;
  /* Keeps a focused control clear of the sticky header. */
  scroll-padding-top: 200px;
}

@media (pointer: coarse) {
  :root {
    --control-height: 48px;
  }
}

body {
  background: var(--color-ground);
  overflow-wrap: break-word;
}

:where(a, button, [tabindex='0']):focus-visible {
  outline: 2px solid var(--color-accent);
}

/* These hold names, titles and typed text, each of which takes the direction of its own script. */
:where(a, b, strong, h1, input, textarea) {
  unicode-bidi: plaintext;
}

.lucide {
  flex: none;
}

/* Near-black in both themes, drawn with the dark tones. */
.bezel {
  color-scheme: dark;
  background: var(--color-ground);
  color: var(--color-text);
}

.caption {
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  line-height: var(--mantine-line-height-xs);
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

/* For addresses and secrets. */
.monospace {
  font-family: ui-monospace, monospace;
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}

@page {
  margin: 16mm;
}

@media print {
  :root {
    color-scheme: light;
    font-size: 13px;
  }

  body {
    background: none;
  }

  .screen-only {
    display: none !important;
  }

  tr,
  li {
    break-inside: avoid;
  }

  h2,
  h3 {
    break-after: avoid;
  }
}
