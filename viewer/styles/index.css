/* The variables are the tokens of constants/theme.ts, which the bundler writes out. */
@import './base.css';
@import './controls.css';
@import './cards.css';
@import './schedule.css';
