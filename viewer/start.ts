import { openRoute } from '@/viewer/route';

/** Starts the route's request before the page modules are evaluated. */
async function showAddress(): Promise<void> {
  const route = openRoute(location.pathname);
  // The first formatter loads the locale data. This does that while the request is in flight.
  new Intl.DateTimeFormat(undefined, { timeZone: 'UTC' }).format();
  const { showPage } = await import('@/viewer/pages/show-page');
  showPage(route);
}

void showAddress();
addEventListener('popstate', showAddress);
