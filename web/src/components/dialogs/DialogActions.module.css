.actions {
  display: flex;
  flex-wrap: wrap-reverse;
  justify-content: end;
  gap: 0.75rem;
  margin-top: 0.5rem;
}

@media (width < 36em) {
  .actions > * {
    flex-grow: 1;
  }
}
