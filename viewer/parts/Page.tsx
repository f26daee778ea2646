/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { useEffect } from 'preact/hooks';
import { isFinal, troubleView, VIEWER_WORDS } from '@/utils/share/trouble';
import { Banner } from '@/viewer/parts/Banner';
import { Icon } from '@/viewer/parts/Icon';
import type { Loaded } from '@/viewer/use-source';

type Props = Pick<Loaded<unknown>, 'error' | 'reload'>;

/** A page with nothing to show yet, or any more. */
export function EmptyPage({ error, reload, teamPage }: Props & { teamPage?: string }): VNode {
  if (!error) return <div className="spinner" role="status" aria-label="Loading" />;
  const { icon, title, advice } = troubleView(error);
  return (
    <div className="notice">
      <Icon name={icon} />
      <h1>{title}</h1>
      <p className="soft" role="alert">
        {advice}
      </p>
      {isFinal(error) ? (
        <a className="button primary" href={teamPage ?? '/s'}>
          {teamPage ? 'Team schedule' : 'Enter a code'}
        </a>
      ) : (
        <button className="button primary" onClick={reload}>
          Try again
        </button>
      )}
    </div>
  );
}

export function Page({
  title,
  error,
  children,
}: Pick<Props, 'error'> & { title: string; children: ComponentChildren }): VNode {
  useEffect(() => {
    document.title = `${title} · Drillwright`;
  }, [title]);
  return (
    <>
      {error && (
        <Banner
          tone="caution"
          icon={troubleView(error).icon}
          message={error.message}
          detail={VIEWER_WORDS.stale}
        />
      )}
      {children}
      <footer className="small">
        <img src="/s/logo.svg" alt="" width="20" height="20" />
        Planned with Drillwright
      </footer>
    </>
  );
}
