/* The public pages. It adds to console.css. */
:lang(ko) body {
  font-family: Pretendard, system-ui, sans-serif;
}
.bar,
main,
footer {
  max-width: 640px;
  margin-inline: auto;
}
.bar {
  align-items: center;
  padding-block: 8px;
}
.bar a,
.links a {
  padding-block: 12px;
  font-size: 14px;
}
main {
  padding-bottom: 16px;
}
footer {
  padding: 0 16px 32px;
}
.links {
  display: grid;
  grid-template-columns: 1fr 1fr;
  margin-bottom: 8px;
  text-align: center;
}
section.card > * + *,
.card.facts > * + * {
  margin-top: 8px;
}
.facts li {
  margin-left: 16px;
  font-size: 14px;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
}
.checkbox input {
  flex: none;
  width: 20px;
  accent-color: var(--primary-text);
}
