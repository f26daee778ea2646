a,
button,
input,
select,
summary {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  touch-action: manipulation;
}
a,
button,
select,
summary {
  cursor: pointer;
}
:is(a, button, summary):active {
  opacity: 0.65;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
summary::-webkit-details-marker {
  display: none;
}

.button,
.quiet {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-touch);
  font-weight: 600;
}
.quiet {
  color: var(--color-accent);
}
.button,
input,
select {
  min-height: var(--size-input);
  padding: 0 var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
  background: var(--color-card);
}
.button {
  justify-content: center;
}
.primary {
  border: 0;
  background: var(--color-accent);
  box-shadow: var(--shadow-glow);
  color: var(--color-onAccent);
  font-size: var(--font-input);
  font-weight: 700;
}
.disc {
  flex: none;
  width: var(--size-touch);
  min-height: var(--size-touch);
  padding: 0;
}

.field {
  position: relative;
  display: grid;
  gap: var(--space-xs);
}
.field > .icon {
  position: absolute;
  right: var(--space-md);
  bottom: calc(var(--size-input) / 2 - 0.6em);
  color: var(--color-textSoft);
  pointer-events: none;
}
select {
  width: 100%;
  padding-right: var(--space-xl);
  appearance: none;
  font-size: var(--font-input);
  text-overflow: ellipsis;
}
input {
  width: 100%;
  padding-block: var(--space-sm);
  color: var(--color-accent);
  font-size: var(--font-sheet);
  font-weight: 700;
  letter-spacing: var(--space-xs);
  text-align: center;
  text-transform: uppercase;
}
input:focus-visible {
  border-color: var(--color-accent);
  outline: 1px solid var(--color-accent);
  outline-offset: 0;
}
input[aria-invalid='true'] {
  border-color: var(--color-bad);
  outline-color: var(--color-bad);
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9em, 1fr));
  gap: var(--space-sm);
}
.pair select {
  padding-inline: var(--space-snug) var(--space-lg);
}
.pair .icon {
  right: var(--space-sm);
}

.answers {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
  white-space: nowrap;
}
.in {
  --answer: var(--color-good);
}
.out {
  --answer: var(--color-bad);
}
.answers > [aria-checked='false'] > .icon {
  color: var(--answer);
}
.answers > [aria-checked='true'] {
  border-color: var(--answer);
  background: var(--answer);
  color: var(--color-onAccent);
}
/* Filled only once the server has it. */
.answers[aria-busy='true'] > [aria-checked='true'] {
  background: none;
  color: var(--answer);
}
