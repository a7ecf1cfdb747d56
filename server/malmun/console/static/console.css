header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.bar,
nav,
main {
  max-width: 1240px;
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
  padding-top: clamp(16px, 30vh - 150px, 120px);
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
  gap: 8px 12px;
}
.pill {
  display: inline-block;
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
.success {
  background: var(--primary-tint);
  color: var(--primary-text);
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
.footnote {
  text-align: center;
}
.overline,
th,
td::before {
  color: var(--caption);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

@media (width < 680px) {
  .account {
    display: none;
  }
  .card:not(.empty) {
    padding: 16px;
  }
}
