.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--portico-background);
  color: var(--portico-text);
}

.page[data-variant='brand'] {
  background: var(--portico-primary);
  color: var(--portico-on-primary);
}

.header {
  display: grid;
  grid-template-columns: minmax(max-content, 1fr) auto minmax(max-content, 1fr);
  align-items: center;
  gap: 0.5rem;
  min-height: 4rem;
  padding: 0.5rem 0.75rem;
}

.header :focus-visible {
  outline-color: currentcolor;
}

.title {
  min-width: 0;
  margin: 0;
  font: var(--portico-type-heading);
  text-align: center;
}

.trailing {
  justify-self: end;
  padding-right: 0.25rem;
}

.body,
.content,
.footer {
  display: flex;
  flex-direction: column;
}

.body {
  flex: 1;
  gap: 1.5rem;
  width: 100%;
  margin-inline: auto;
  padding: 0.5rem 1rem max(1.5rem, env(safe-area-inset-bottom));
}

.content {
  flex: 1;
  gap: 1rem;
}

.body[data-centred],
.body[data-centred] > .content {
  justify-content: center;
}

.footer {
  gap: 0.5rem;
}

/* On a phone the footer is within reach of a thumb; on a desk it follows the content. */
@media (width >= 48em) {
  .content:not(:last-child) {
    flex: none;
  }
}
