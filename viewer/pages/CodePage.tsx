/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { codePath, readTypedCode, teamPath } from '@/utils/share/addresses';
import { VIEWER_WORDS } from '@/utils/share/trouble';

export function CodePage(): VNode {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState('');

  function open(event: Event): void {
    event.preventDefault();
    const read = readTypedCode(typed);
    if ('problem' in read) return setProblem(read.problem);
    // No page is fetched, so with no connection it is our notice that shows and not the browser's.
    history.pushState(null, '', 'code' in read ? codePath(read.code) : teamPath(read.token));
    dispatchEvent(new PopStateEvent('popstate'));
  }

  return (
    <form className="notice" onSubmit={open}>
      <img src="/s/logo.svg" alt="Drillwright" width="64" height="64" />
      <h1>Enter code</h1>
      <p className="soft">{VIEWER_WORDS.codePrompt}</p>
      <label className="field">
        <span className="caption">Share code</span>
        <input
          value={typed}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect="off"
          enterKeyHint="go"
          aria-invalid={problem !== ''}
          onInput={({ currentTarget }) => {
            setTyped(currentTarget.value);
            setProblem('');
          }}
        />
      </label>
      {problem && (
        <p className="small problem" role="alert">
          {problem}
        </p>
      )}
      <button className="button primary">Open plan</button>
    </form>
  );
}
