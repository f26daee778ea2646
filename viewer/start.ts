import { openRoute } from '@/viewer/route';

/** This file is tiny and arrives first, so the server is at work while the pages download. */
async function showAddress(): Promise<void> {
  const route = openRoute(location.pathname);
  const { showPage } = await import('@/viewer/pages/show-page');
  showPage(route);
}

void showAddress();
addEventListener('popstate', showAddress);
