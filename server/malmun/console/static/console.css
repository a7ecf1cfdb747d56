header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.bar,
nav,
main {
  max-width: 820px;
  margin-inline: auto;
  padding-inline: 16px;
}
.bar {
  display: flex;
  justify-content: space-between;
  padding-top: 12px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--heading);
  text-decoration: none;
}
nav {
  display: flex;
  gap: clamp(12px, 4vw, 28px);
  overflow-x: auto;
}
nav a {
  padding-block: 12px;
  border-bottom: 3px solid transparent;
  color: var(--caption);
  font-size: 14px;
  text-decoration: none;
  white-space: nowrap;
}
nav a[aria-current] {
  border-color: var(--primary);
  color: var(--heading);
}
.count {
  padding: 2px 7px;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 12px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding-block: 24px 48px;
}
.lead {
  margin-top: -12px;
}
.centred {
  max-width: 420px;
  padding-top: 12vh;
  text-align: center;
}
.centred img {
  justify-self: center;
}
.centred form {
  text-align: start;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
}
.card > * + * {
  margin-top: 16px;
}
form.card {
  display: grid;
  gap: 16px;
}
form.card > * {
  margin: 0;
}
.card.urgent {
  border-color: var(--error);
}
.empty {
  padding-block: 48px;
  text-align: center;
}
.empty > * + * {
  margin-top: 4px;
}
[popover] {
  width: min(400px, 100% - 32px);
  margin: auto;
}
[popover]::backdrop {
  background: rgb(4 10 11 / 70%);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.pill {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--heading-tint);
  color: var(--heading);
  font-size: 13px;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 14px;
  font-weight: 600;
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.error {
  background: var(--error-tint);
  color: var(--error);
}
time,
.detail,
.account,
.footnote {
  color: var(--caption);
  font-size: 13px;
}
.alert {
  color: var(--error);
  font-weight: 600;
}
.footnote {
  text-align: center;
}
.overline,
dt {
  color: var(--caption);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
dl {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}
dd {
  font-size: 14px;
  font-weight: 400;
}
blockquote,
.transcript {
  color: var(--strong);
  white-space: pre-wrap;
}
figure {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--heading-tint);
}
.card > details {
  margin-top: 4px;
}
summary {
  padding-block: 12px;
  cursor: pointer;
  font-size: 14px;
}
.earlier {
  display: grid;
  gap: 12px;
  padding-left: 12px;
  border-left: 3px solid var(--border);
  font-size: 14px;
  list-style: none;
}
.earlier figure {
  padding: 4px 0 0;
  background: none;
}

.actions {
  display: flex;
  justify-content: end;
  gap: 8px;
}
form.actions {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.actions > [value='dismiss'] {
  margin-right: auto;
}

@media (width < 680px) {
  .account {
    display: none;
  }
  .card {
    padding: 16px;
  }
  .actions {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
  .actions button {
    padding-inline: 6px;
  }
  .actions > [value='dismiss'] {
    margin-right: 0;
  }
}
