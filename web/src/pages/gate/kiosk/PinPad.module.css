.dots {
  display: flex;
  gap: 1rem;
}

.dots > span {
  width: 1rem;
  height: 1rem;
  border: 2px solid var(--portico-text-secondary);
  border-radius: 50%;
}

.dots > [data-filled] {
  border-color: var(--portico-primary);
  background: var(--portico-primary);
}

.keys {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 0.5rem;
  width: min(100%, 18rem);
  margin-top: 0.5rem;
}

.keys > button {
  display: grid;
  place-items: center;
  height: 3.75rem;
  border: 0;
  border-radius: var(--portico-radius-control);
  background: none;
  color: var(--portico-text);
  font: var(--portico-type-title);
  cursor: pointer;
  touch-action: manipulation;
}

.keys > [data-digit] {
  background: var(--portico-neutral-tint);
}

.keys > [data-digit='0'] {
  grid-column: 2;
}

.keys > button:is(:active, :disabled) {
  opacity: 0.5;
}
