.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.75rem;
}

.photos figure {
  margin: 0;
  color: var(--portico-text-secondary);
  text-align: center;
}

.photos figcaption {
  margin-top: 0.375rem;
  font: var(--portico-type-small-label);
}

.frame {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.25rem;
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--portico-radius-control);
  background: var(--portico-neutral-tint);
  font: var(--portico-type-caption);
  /* The whole frame stays visible: the edge of a print or a screen is the evidence. */
  object-fit: contain;
}
