/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { AttendanceState } from '@/types/attendance';
import type { AnswerView } from '@/utils/share/answer-view';
import { Icon } from '@/viewer/parts/Icon';

interface Props {
  label: string;
  /** Null until a name is chosen. */
  view: AnswerView | null;
  onAnswer: (state: AttendanceState) => void;
}

export function AnswerButtons({ label, view, onAnswer }: Props): VNode {
  return (
    <div className="answers" role="radiogroup" aria-label={label} aria-busy={view?.isSending}>
      {(['in', 'out'] as const).map((state) => (
        <button
          key={state}
          className={`button ${state}`}
          role="radio"
          aria-checked={view?.state === state}
          disabled={!view}
          onClick={() => onAnswer(state)}
        >
          {view?.isSending && view.state === state ? (
            <span className="spinner" />
          ) : (
            <Icon name={state === 'in' ? 'check' : 'x'} />
          )}
          {state.toUpperCase()}
        </button>
      ))}
    </div>
  );
}
