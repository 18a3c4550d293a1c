:root {
  --red: #c52c1b;
  --red-light: #d93622;
  --cream: #fff5d9;
  --page: #f8fafc;
  --card: #ffffff;
  --border: #e5e7eb;
  --text: #0f172a;
  --muted: #475569;
  --gutter: max(16px, 50vw - 320px);
  scroll-padding: 64px 0 96px;
  touch-action: manipulation;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1rem;
}
ul {
  padding: 0;
  list-style: none;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
button,
input {
  font: inherit;
  color: inherit;
}
button {
  border: 0;
  cursor: pointer;
  touch-action: manipulation;
}
button:active,
a:active {
  filter: brightness(0.85);
}
:disabled:is(button),
.choice:has(:disabled) {
  opacity: 0.6;
  cursor: default;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.band {
  padding: 20px var(--gutter);
  background: var(--red);
  color: var(--card);
}
nav {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  gap: 8px;
  padding: 8px var(--gutter);
  overflow-x: auto;
  border-bottom: 1px solid var(--border);
  background: var(--card);
}
nav a {
  flex: none;
  padding: 11px 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--page);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
main {
  padding: 16px var(--gutter) 112px;
}
section h2 {
  padding: 20px 0 4px;
}
footer {
  position: fixed;
  inset: auto var(--gutter) 16px;
}
footer .error {
  padding: 12px 16px;
  border: 1px solid var(--red);
  border-radius: 16px;
  background: var(--card);
}
footer .main {
  box-shadow: 0 4px 16px rgb(15 23 42 / 25%);
}

.notice {
  padding-top: 20vh;
  text-align: center;
}
.notice p {
  margin-top: 8px;
  color: var(--muted);
}
.highlight {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--cream);
}
.hint {
  display: block;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.price {
  color: var(--red);
  font-weight: 700;
}
.error {
  color: var(--red);
  font-size: 0.875rem;
  font-weight: 600;
}
.error:not(:empty) {
  margin-top: 6px;
}
footer .error:empty {
  padding: 0;
  border: 0;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.row > span:last-child,
.row > strong {
  flex: none;
}

.product {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.product img {
  flex: none;
  border-radius: 12px;
  background: var(--page);
}
.product div,
.line div {
  flex: 1;
}
.choices,
.sheet > .row h2 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.add,
.round {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 0;
  font-size: 1.5rem;
  line-height: 1;
}
.add {
  border-radius: 12px;
  background: var(--red);
  color: var(--card);
}
/* The whole card adds the product. A filter would shrink this to the button in the middle of a tap. */
.add::after {
  position: absolute;
  inset: 0;
  border-radius: 16px;
  content: '';
}
.add:active {
  filter: none;
}
.add:active::after {
  background: rgb(15 23 42 / 8%);
}
.round {
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--page);
}
.main {
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  padding: 8px 20px;
  border-radius: 16px;
  background: var(--red) linear-gradient(to right, var(--red-light), var(--red));
  color: var(--card);
  font-weight: 700;
}

dialog {
  width: 100%;
  max-width: 640px;
  max-height: 92%;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: 24px 24px 0 0;
  color: inherit;
  overscroll-behavior: contain;
  scroll-padding-top: 120px;
}
dialog::backdrop {
  background: rgb(15 23 42 / 50%);
}
.sheet {
  padding: 0 20px 24px;
}
legend {
  padding: 16px 0 0;
  font-weight: 700;
}
.choice {
  flex-wrap: wrap;
  justify-content: flex-end;
  row-gap: 0;
  min-height: 48px;
  padding: 4px 0;
  border-bottom: 1px solid var(--border);
}
.choice span:first-of-type {
  flex: 1 1 8rem;
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--red);
}
.line {
  gap: 8px;
  padding: 12px 0;
  border-bottom: 1px solid var(--border);
}
.line:last-child {
  margin-bottom: 12px;
}
.total {
  font-size: 1.125rem;
  font-weight: 700;
}
.field {
  display: block;
  margin-top: 12px;
  font-size: 0.875rem;
  font-weight: 600;
}
.field input {
  width: 100%;
  height: 48px;
  margin-top: 4px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--page);
  font-size: 1rem;
  font-weight: 400;
}
.field input[aria-invalid='true'] {
  border-color: var(--red);
}
fieldset > .hint {
  margin-top: 8px;
}
.placed {
  margin-top: 16px;
  text-align: center;
}
.placed strong {
  display: block;
  font-size: 3rem;
}
.placed + p {
  margin-top: 12px;
  text-align: center;
}
.sheet > .row {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 12px 0 8px;
  background: var(--card);
}
/* A large amount drops under the words beside it, which would otherwise break letter by letter. */
.main.row {
  flex-wrap: wrap;
  gap: 0 12px;
}
.main > span:first-child {
  text-align: left;
}
@media (max-width: 359px) {
  .product {
    gap: 8px;
  }
  .product img {
    width: 56px;
    height: 56px;
  }
}
.sold-out {
  flex: none;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--border);
  font-size: 0.875rem;
  font-weight: 600;
}
.part {
  display: block;
  margin-top: 12px;
  padding: 12px 16px;
  color: var(--red);
  font-weight: 700;
  text-align: center;
}
.untappable,
.untappable ::backdrop {
  pointer-events: none;
}
