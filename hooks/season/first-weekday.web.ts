const MONDAY = 1;

/** expo-localization has no answer in a browser. Intl counts from 1 for Monday to 7 for Sunday. */
export function firstWeekday(): number {
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
    // `navigator.language` can be an invalid tag, such as "C".
    new Intl.DateTimeFormat().resolvedOptions().locale,
  );
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
