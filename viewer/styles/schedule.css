.team {
  padding-top: var(--space-sm);
}
.team h1 {
  font-size: var(--font-page);
  font-weight: 700;
}
.section-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
/* These keep a thumb's height without pushing their neighbours apart. */
.section-head > .quiet,
.back {
  margin-block: calc(-1 * var(--space-snug));
}
.back {
  align-self: flex-start;
}
.onward {
  justify-content: space-between;
  margin-bottom: calc(-1 * var(--space-snug));
  padding-top: var(--space-xs);
  border-top: 1px solid var(--color-raised);
}

.folds {
  border-radius: var(--radius-group);
  background: var(--color-card);
}
.fold + .fold {
  border-top: 1px solid var(--color-raised);
}
.fold > summary {
  padding: var(--space-snug) var(--space-md);
  border-radius: var(--radius-group);
  font-weight: 600;
}
.fold > summary > span {
  flex: 1;
}
.fold > .stack {
  padding: 0 var(--space-md) var(--space-md);
}
.address {
  user-select: all;
}

.date {
  display: flex;
  align-items: flex-start;
  gap: var(--space-snug);
}
.date-tile {
  display: grid;
  flex: none;
  min-width: var(--size-input);
  padding: var(--space-sm);
  border-radius: var(--radius-option);
  background: var(--color-raised);
  line-height: 1.2;
  text-align: center;
}
.date-tile > strong {
  font-size: var(--font-section);
}
.practice {
  color: var(--color-practice);
}
.competition {
  color: var(--color-competition);
}
.canceled .date-tile {
  color: var(--color-textSoft);
}
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  margin-bottom: var(--space-xs);
}
.badges > * {
  padding: 2px var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--color-raised);
}
.note,
.address {
  padding: var(--space-sm) var(--space-snug);
  border-radius: var(--radius-option);
  background: var(--color-accentWashFaint);
}

.answer-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.answer-row > :first-child {
  flex: 1 1 5em;
}
.answer-row > .banner {
  width: 100%;
}
.answer-row .button {
  min-height: var(--size-touch);
}
