body {
  background: var(--portico-background);
  overflow-wrap: break-word;
}

:where(a, button, [tabindex]):focus-visible {
  outline: 2px solid var(--portico-primary);
  outline-offset: 2px;
}

/* Focused only by script, to move a screen reader to the new content. */
:where(main, h1, section)[tabindex='-1']:focus-visible {
  outline: none;
}

@media (width < 62em) {
  /* Keeps focused controls clear of the top bar and the bottom tabs. */
  html {
    scroll-padding-block: 5rem;
  }
}
