.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-snug);
  padding: var(--space-md);
  border-radius: var(--radius-row);
  background: var(--color-card);
}
.hero {
  gap: var(--space-md);
  padding: var(--space-lg);
  border: 1px solid var(--color-accentEdge);
  border-radius: var(--radius-hero);
  box-shadow: 0 0 var(--space-lg) var(--color-accentWashStrong);
}
.hero.canceled {
  border-color: var(--color-border);
  box-shadow: none;
}
.canceled :is(h1, h3) {
  color: var(--color-textSoft);
  text-decoration: line-through;
}

.fact,
.banner {
  display: flex;
  align-items: center;
  gap: var(--space-snug);
}
.fact > .icon:first-child {
  box-sizing: content-box;
  padding: var(--space-snug);
  border-radius: var(--radius-option);
  background: var(--color-accentWashStrong);
  color: var(--color-accent);
}
.fact strong {
  font-size: var(--font-title);
}

.banner {
  padding: var(--space-snug) var(--space-md);
  border-radius: var(--radius-option);
  background: var(--color-raised);
}
.banner.caution {
  background: var(--color-cautionWash);
  color: var(--color-caution);
}
:is(.banner, .caption).bad {
  background: var(--color-badWash);
  color: var(--color-bad);
}

.block-facts {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
}
.warmup {
  color: var(--color-warmup);
}
.drill {
  color: var(--color-drill);
}
.game {
  color: var(--color-game);
}
.cooldown {
  color: var(--color-cooldown);
}
.station {
  padding-top: var(--space-snug);
  border-top: 1px solid var(--color-border);
}
.block summary {
  justify-content: center;
}
.block details:not([open]) {
  margin-bottom: calc(-1 * var(--space-sm));
}
[open] > summary > .icon:last-of-type {
  transform: scaleY(-1);
}

.diagram > svg {
  display: block;
  width: auto;
  max-width: 100%;
  height: auto;
  max-height: 420px;
  margin: auto;
  border-radius: var(--radius-cell);
}
.legend,
.legend > span {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
}
.legend {
  column-gap: var(--space-md);
}
.pager {
  display: flex;
  align-items: flex-start;
  gap: var(--space-sm);
  text-align: center;
}
.pager > div {
  flex: 1;
}
.bullets {
  display: grid;
  gap: var(--space-xs);
  padding-left: var(--space-gutter);
}
.bullets ::marker {
  color: var(--color-accent);
}
:is(.legend, .bullets, .badges):empty {
  display: none;
}
