* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
html {
  background: var(--color-page);
  color: var(--color-text);
  color-scheme: dark;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
body {
  font:
    var(--font-body) / 1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
section,
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-snug);
}
main {
  gap: var(--space-lg);
  max-width: var(--size-column);
  min-height: 100svh;
  margin: auto;
  padding: var(--space-gutter);
}
footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  margin-top: auto;
  padding: var(--space-sm);
}
:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

h1 {
  font-size: var(--font-sheet);
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.3px;
}
h2,
.overline {
  color: var(--color-accent);
  font-size: var(--font-small);
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.overline {
  margin-bottom: var(--space-xs);
}
h3 {
  font-size: var(--font-title);
  line-height: 1.3;
}
h3,
h4,
strong {
  font-weight: 600;
}
p,
li {
  white-space: pre-line;
}
.soft,
.small,
.caption {
  color: var(--color-textSoft);
}
.small {
  font-size: var(--font-small);
}
.caption {
  font-size: var(--font-caption);
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.centered {
  text-align: center;
}
.problem {
  color: var(--color-bad);
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.spinner {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}
main > .spinner {
  margin: auto;
  color: var(--color-accent);
  font-size: var(--font-sheet);
}
@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 0.8s linear infinite;
  }
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.notice {
  display: flex;
  flex-direction: column;
  gap: var(--space-snug);
  width: 100%;
  max-width: 340px;
  margin: 12vh auto auto;
  text-align: center;
  text-wrap: balance;
}
.notice > :first-child {
  align-self: center;
  width: var(--space-huge);
  height: var(--space-huge);
  color: var(--color-accent);
  stroke-width: 1.5;
}
.notice > :is(.button, .field) {
  margin-top: var(--space-snug);
}
