:root {
  --brand: #17406a;
  --primary: #2e78b7;
  --primary-text: #25669e;
  --background: #f3f4f6;
  --surface: #ffffff;
  --border: #e5e7eb;
  --text: #1f2937;
  --secondary-text: #4b5563;
}

.pass {
  --tone-text: #047857;
  --tone-background: #d1fae5;
}
.fail {
  --tone-text: #b91c1c;
  --tone-background: #fee2e2;
}
.warning {
  --tone-text: #92400e;
  --tone-background: #fef3c7;
}
.neutral {
  --tone-text: var(--secondary-text);
  --tone-background: var(--border);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  border-bottom: 4px solid var(--primary);
  background: var(--brand);
  color: var(--surface);
  font-size: 1.125rem;
  font-weight: 700;
}

header p,
main {
  max-width: 52rem;
  margin: 0 auto;
  padding: 16px;
}

h1 {
  margin: 8px 0 16px;
  font-size: 1.5rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
  scroll-margin-top: 16px;
}
h3 {
  font-size: 1rem;
}

section,
footer {
  margin: 24px 0;
}

.secondary {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

a {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--primary);
  border-radius: 12px;
  background: var(--surface);
  color: var(--primary-text);
  font-weight: 600;
  text-decoration: none;
}

a:hover,
a:active {
  background: var(--border);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
nav a {
  border-color: var(--border);
  border-radius: 24px;
  font-size: 0.875rem;
}

ul {
  display: grid;
  gap: 12px;
  margin-top: 12px;
  padding: 0;
}

li {
  display: grid;
  align-items: center;
  gap: 12px 24px;
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 10%);
}

.outcome,
.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
}
.outcome {
  gap: 4px 8px;
  margin: 8px 0;
  color: var(--tone-text);
  font-size: 0.875rem;
}
.outcome strong {
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--tone-background);
}
.facts {
  column-gap: 16px;
}

summary {
  min-height: 48px;
  padding: 13px 4px;
  color: var(--primary-text);
  font-weight: 600;
  cursor: pointer;
}

@media (min-width: 40rem) {
  li {
    grid-template-columns: 1fr auto;
  }
}
