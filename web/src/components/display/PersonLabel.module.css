.label {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-width: 0;
  text-align: start;
}

.texts {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}
