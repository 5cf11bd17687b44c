.bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.375rem 0.75rem 0.375rem 1rem;
}

.homeLink {
  border-radius: var(--portico-radius-control);
  color: inherit;
  text-decoration: none;
}

@media (width >= 62em) {
  .bar {
    padding: 1rem 0.875rem 0.625rem 1.375rem;
  }
}
