import type { Outbox } from '@/lib/sync/outbox';
import type { Server, Tabs } from '@/lib/sync/ports';
import { backoffMs } from '@/utils/async';

const QUIET_MS = 600;
const LONGEST_WAIT_MS = 3000;

interface Needs {
  readonly outbox: Outbox;
  readonly server: Server;
  readonly tabs: Tabs;
  catchUpWithTabs(): Promise<void>;
  onReach(isReached: boolean): void;
}

/** Sends the outbox oldest first, one tab at a time, and keeps trying for as long as it runs. */
export class Sender {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private waitingSince: number | undefined;
  private failures = 0;
  private isStopped = false;
  private nextPass: Promise<boolean> | undefined;

  constructor(private readonly needs: Needs) {}

  /** Waits for a pause in typing, so that a sentence costs one write. */
  sendSoon(): void {
    if (this.failures > 0) return;
    this.waitingSince ??= Date.now();
    this.sendIn(Math.min(QUIET_MS, this.waitingSince + LONGEST_WAIT_MS - Date.now()));
  }

  /** Resolves to whether everything queued so far has been answered. */
  sendNow(): Promise<boolean> {
    clearTimeout(this.timer);
    this.waitingSince = undefined;
    this.nextPass ??= this.needs.tabs.exclusively(async () => {
      this.nextPass = undefined;
      try {
        await this.sendAll();
        this.failures = 0;
        return !this.isStopped;
      } catch {
        this.failures += 1;
        this.needs.onReach(false);
        this.sendIn(backoffMs(this.failures));
        return false;
      }
    });
    return this.nextPass;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private sendIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => this.sendNow(), delayMs);
  }

  private async sendAll(): Promise<void> {
    const { outbox, server, catchUpWithTabs, onReach } = this.needs;
    // Another tab may hold older edits, which have to go first.
    if (!this.isStopped) await catchUpWithTabs();
    const newest = outbox.unsent().at(-1)?.edit.id ?? '';
    while (!this.isStopped && outbox.unsent().some(({ edit }) => edit.id <= newest)) {
      const outcomes = await server.commit(await outbox.takeBatch());
      if (this.isStopped) return;
      await outbox.settle(outcomes);
      onReach(true);
    }
    if (outbox.unsent().length > 0) this.sendIn(QUIET_MS);
  }
}
