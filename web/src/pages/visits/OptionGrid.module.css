.grid {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 0.5rem;
}

@media (width >= 36em) {
  .grid {
    grid-template-columns: repeat(6, 1fr);
  }
}

.grid[data-variant='row'] {
  grid-template-columns: none;
  grid-auto-flow: column;
  grid-auto-columns: minmax(max-content, 1fr);
  gap: clamp(0.125rem, 1vw - 0.1rem, 0.5rem);
}

.tile {
  position: relative;
  display: grid;
  place-content: center;
  min-height: 2.75rem;
  padding: 0.5rem 0.25rem;
  border: 1px solid var(--portico-border);
  border-radius: var(--portico-radius-control);
  font: var(--portico-type-label);
  text-align: center;
}

.tile:hover {
  background: var(--portico-hover);
}

.tile:has(:checked) {
  border-color: var(--portico-primary);
  background: var(--portico-primary);
  color: var(--portico-on-primary);
}

/* The input covers the tile, so it takes the clicks and draws the focus ring. */
.tile input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.caption {
  font: var(--portico-type-caption);
}

.tile:not(:has(:checked)) .caption {
  color: var(--portico-text-secondary);
}
