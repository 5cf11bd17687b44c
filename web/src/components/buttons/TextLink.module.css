.link {
  position: relative;
  border-radius: 0.25rem;
  color: var(--portico-primary);
  font: 500 0.875rem/1.5rem var(--portico-font-heading);
}

/* Extends the touch target to 44px without moving the text. */
.link::after {
  content: '';
  position: absolute;
  inset: -0.625rem 0;
}

.link:hover {
  text-decoration: underline;
}
