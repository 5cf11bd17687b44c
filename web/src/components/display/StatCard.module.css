.card {
  gap: 0.125rem;
}

a.card:hover {
  border-color: var(--portico-primary);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem;
  min-height: 2.75rem;
}

.value {
  font: 600 clamp(1.375rem, 2.4vw, 2rem) / 1.35 var(--portico-font-heading);
}

@media (width < 36em) {
  .card {
    padding: 0.75rem;
  }

  .header p {
    font: var(--portico-type-caption);
  }
}
