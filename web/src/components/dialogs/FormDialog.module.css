/* The negative margins cover the padding of the dialog's body. */
.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin: -0.5rem calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: 0.5rem var(--mb-padding) var(--mb-padding);
  background: var(--portico-surface);
}

/* An on-screen keyboard or a zoomed window leaves no room for a fixed footer. */
@media (height < 30em) {
  .footer {
    position: static;
  }
}
