.printout {
  display: none;
}

@media print {
  :root:has(.printout) {
    color-scheme: light;
  }

  body:has(.printout) {
    background: none;
  }

  body:has(.printout) > :not(.printout) {
    display: none;
  }

  .printout {
    display: block;
    color: black;
    font-size: 10pt;
  }

  .printout h1 {
    margin: 0;
    font: var(--portico-type-display);
  }

  .printout p {
    margin: 0;
  }

  .printout table {
    width: 100%;
    margin-top: 1.25rem;
    border-collapse: collapse;
  }

  .printout caption {
    font: var(--portico-type-heading);
    text-align: start;
  }

  .printout tr {
    border-bottom: 1px solid grey;
    break-inside: avoid;
  }

  .printout :is(th, td) {
    padding: 0.375rem 0.75rem 0.375rem 0;
    text-align: start;
  }

  .checkbox {
    display: block;
    width: 1rem;
    height: 1rem;
    border: 1.5px solid black;
    border-radius: 3px;
  }
}
