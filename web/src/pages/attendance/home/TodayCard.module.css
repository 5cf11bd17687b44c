.body {
  display: grid;
  align-items: center;
  gap: 0.75rem 1.5rem;
}

@media (width >= 40em) {
  .body {
    grid-template-columns: 1fr 1fr;
    padding: 0 1rem 0.75rem 0;
  }
}
