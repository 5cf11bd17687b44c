.card {
  gap: 0.25rem;
  padding: 1.5rem;
  border: 0;
  border-radius: 1.5rem;
}

.secondary {
  color: var(--portico-text-secondary);
}

.code {
  width: 100%;
  height: auto;
}

.figures {
  display: flex;
  margin: 0.75rem 0 0;
  padding-top: 1rem;
  border-top: 2px dashed var(--portico-border);
  text-align: center;
}

.figures > div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: start;
}
