.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
}

@media (width >= 75em) {
  .split {
    grid-template-columns: minmax(0, 2fr) minmax(21rem, 1fr);
  }
}

.column {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

.stats,
.fields {
  display: grid;
  gap: 1rem;
}

.stats {
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
}

.fields {
  grid-template-columns: repeat(auto-fit, minmax(9.5rem, 1fr));
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 0.75rem;
}

@media (width < 31em) {
  .stats > :last-child:nth-child(odd) {
    grid-column: 1 / -1;
  }
}

@media (width < 36em) {
  .toolbar > * {
    flex-grow: 1;
  }
}
