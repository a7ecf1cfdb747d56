/* The report tables. Below 1000px each row is a card, and `data-label` replaces the heading. */
table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
  font-size: 14px;
}
th,
td {
  padding: 0;
  text-align: start;
  vertical-align: top;
}
td > figure,
td > form:not(:first-child),
td > .pill:not(:first-child),
td > .overline:not(:first-child) {
  margin-top: 8px;
}
td > .pill {
  margin-block: 2px 4px;
}
blockquote,
.transcript {
  color: var(--strong);
  white-space: pre-wrap;
}
figure {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--heading-tint);
}
td > figure:first-child {
  margin-top: 0;
}
summary {
  padding-block: 12px;
  cursor: pointer;
}
.earlier {
  display: grid;
  gap: 12px;
  padding-left: 12px;
  border-left: 3px solid var(--border);
  list-style: none;
}
.earlier figure {
  padding: 4px 0 0;
  background: none;
}
.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.actions button {
  padding: 4px 6px;
}
.actions button span {
  display: block;
}

@media (width >= 1000px) {
  table {
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }
  th {
    padding: 12px 16px;
  }
  th:first-child {
    width: 190px;
  }
  th:last-child {
    width: 280px;
  }
  td {
    padding: 16px;
    border-top: 1px solid var(--border);
  }
  .urgent td:first-child {
    box-shadow: inset 3px 0 var(--error);
  }
}

@media (width < 1000px) {
  thead,
  td:empty {
    display: none;
  }
  tbody,
  tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
  }
  tr {
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }
  tr.urgent {
    border-color: var(--error);
  }
  td[data-label]::before {
    display: block;
    content: attr(data-label);
  }
  details:not([open]) {
    margin-bottom: -12px;
  }
}
