import { createStore } from 'zustand/vanilla';
import type { Stop } from '@/lib/sync/ports';
import type { Workspace } from '@/lib/sync/workspace';
import type { OutputOf } from '@/types/callables';
import { attendanceCallables } from '@/types/callables/attendance';
import { backoffMs } from '@/utils/async';
import { type CallError, callErrorFrom } from '@/utils/call-error';
import type { Mark } from '@/utils/team/attendance';
import { parseEach } from '@/utils/validation';

const KEY_PREFIX = 'mark.';

/** How long the board's listener is given to bring a saved mark. */
const ARRIVAL_MS = 10_000;

const keyOf = ({ planId, athleteId }: Mark): string => `${KEY_PREFIX}${planId}.${athleteId}`;

interface Needs {
  readonly workspace: Pick<Workspace, 'state' | 'sendNow' | 'setDeviceValue'>;
  send(mark: Mark): Promise<OutputOf<'correctAttendance'>>;
  onRefused(mark: Mark, message: string): void;
}

interface QueueState {
  readonly marks: ReadonlyMap<string, Mark>;
  /** Why the last try failed, while marks wait for the next. */
  readonly problem: string | null;
}

/**
 * A coach's taps on attendance boards. Only the server writes attendance, so they can't go in the outbox,
 * but a roll call taken in a gym with no signal is kept on the device and sent later all the same.
 */
export class MarkQueue {
  readonly state = createStore<QueueState>(() => ({ marks: new Map(), problem: null }));
  private watchers = 0;
  private failures = 0;
  private isSending = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly needs: Needs) {
    const stored = Object.entries(needs.workspace.state.getState().deviceValues)
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([, value]) => value);
    const marks = parseEach(attendanceCallables.correctAttendance.input, stored);
    this.show(marks);
  }

  /** An athlete's newer mark takes the place of one that is still waiting. */
  add(marks: readonly Mark[]): void {
    marks.forEach((mark) => this.needs.workspace.setDeviceValue(keyOf(mark), mark));
    this.show(marks);
    void this.sendAll();
  }

  /** Marks go out only while someone watches, so never under the next coach's sign-in. */
  watch(): Stop {
    this.watchers += 1;
    const stop = this.needs.workspace.state.subscribe(
      (now, before) => now.isOnline && !before.isOnline && this.sendAll(),
    );
    if (this.watchers === 1) void this.sendAll();
    return () => {
      this.watchers -= 1;
      stop();
    };
  }

  async sendAll(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let mark = this.next(); mark; mark = this.next()) {
        await this.send(mark);
        this.failures = 0;
        this.state.setState({ problem: null });
      }
    } catch (error) {
      this.failures += 1;
      this.state.setState({ problem: (error as CallError).message });
      this.retryTimer = setTimeout(() => this.sendAll(), backoffMs(this.failures));
    } finally {
      this.isSending = false;
    }
  }

  private next(): Mark | undefined {
    if (this.watchers === 0) return undefined;
    return [...this.state.getState().marks.values()].find(({ savedAt }) => savedAt === undefined);
  }

  private async send(mark: Mark): Promise<void> {
    const { workspace, send, onRefused } = this.needs;
    // The athlete or the practice may so far exist only on this device.
    if (workspace.state.getState().unsentCount > 0 && !(await workspace.sendNow())) throw callErrorFrom(null);
    try {
      const saved = { ...mark, savedAt: (await send(mark)).changedAt };
      this.settle(mark, saved);
      setTimeout(() => this.settle(saved), ARRIVAL_MS);
    } catch (error) {
      const { reason, message } = error as CallError;
      if (reason !== 'denied' && reason !== 'invalid') throw error;
      this.settle(mark);
      onRefused(mark, message);
    }
  }

  /** Does nothing if the coach has tapped that athlete again meanwhile. */
  private settle(mark: Mark, successor?: Mark): void {
    const [key, marks] = [keyOf(mark), new Map(this.state.getState().marks)];
    if (marks.get(key) !== mark) return;
    if (mark.savedAt === undefined) this.needs.workspace.setDeviceValue(key, undefined);
    if (successor) marks.set(key, successor);
    else marks.delete(key);
    this.state.setState({ marks });
  }

  private show(added: readonly Mark[]): void {
    this.state.setState(({ marks }) => ({
      marks: new Map([...marks, ...added.map((mark) => [keyOf(mark), mark] as const)]),
    }));
  }
}
