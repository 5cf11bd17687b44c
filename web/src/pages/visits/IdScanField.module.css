.target {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  margin-bottom: 0.25rem;
  padding: 0.75rem;
  border: 1px dashed var(--portico-control-border);
  border-radius: var(--portico-radius-card);
}

.target[data-error='true'] {
  border-color: var(--portico-danger);
}

.placeholder,
.preview {
  height: 10rem;
}

.placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.5rem;
  text-align: center;
}

.preview {
  width: 100%;
  border-radius: var(--portico-radius-control);
  background: var(--portico-neutral-tint);
  object-fit: contain;
}
