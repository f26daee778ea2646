/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { calendarAddress } from '@/utils/share/addresses';
import { Fold } from '@/viewer/parts/Fold';

export function Subscribe({ calendarToken }: { calendarToken: string }): VNode {
  const [copied, setCopied] = useState('');
  const address = calendarAddress(process.env.EXPO_PUBLIC_FUNCTIONS_URL ?? '', calendarToken);

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(address);
      setCopied('Address copied');
    } catch {
      setCopied("Couldn't copy. Select the address and copy it by hand.");
    }
  }

  return (
    <Fold icon="calendar" title="Add to your calendar">
      <p className="soft">
        Changes follow when your calendar next refreshes, which can take a day. This page always has the
        latest.
      </p>
      <a className="button primary" href={address.replace(/^https?/, 'webcal')}>
        Subscribe
      </a>
      <p className="soft">For Google Calendar or Outlook, add a calendar from this address:</p>
      <p className="small address">{address}</p>
      <button className="button" onClick={copy}>
        Copy address
      </button>
      <p className="small centered" role="status">
        {copied}
      </p>
    </Fold>
  );
}
