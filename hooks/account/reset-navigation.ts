import { type Href, router } from 'expo-router';

/** Opens `href` as the only route. On a phone a deep link is pushed over the open screens, where Back would find them. */
export function resetNavigation(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
