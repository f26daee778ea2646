/** @jsxImportSource preact */
import { render, type VNode } from 'preact';
import { CodePage } from '@/viewer/pages/CodePage';
import { PlanPage } from '@/viewer/pages/PlanPage';
import { TeamPage } from '@/viewer/pages/TeamPage';
import type { Route } from '@/viewer/route';

function pageOf(route: Route): VNode {
  if (route.page === 'code') return <CodePage />;
  const key = location.pathname;
  return route.page === 'plan' ? <PlanPage key={key} {...route} /> : <TeamPage key={key} {...route} />;
}

export function showPage(route: Route): void {
  render(pageOf(route), document.querySelector('main')!);
}
