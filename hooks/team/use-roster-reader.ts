import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { pickFile } from '@/hooks/files';
import { useOwnRecords } from '@/hooks/use-records';
import { ImportError } from '@/utils/import/source';
import type { ImportSource, RosterMapping, RosterPreview } from '@/utils/import/types';

export interface ReadingChoices {
  readonly sheet: string;
  readonly mapping?: RosterMapping;
}

interface RosterReader {
  /** Stays on show while it is read again. */
  readonly preview: RosterPreview | undefined;
  readonly isReading: boolean;
  readonly problem: string | null;
  readText(text: string): void;
  readFile(): void;
  reread(choices: ReadingChoices): void;
  startOver(): void;
}

export function useRosterReader(): RosterReader {
  const existing = useOwnRecords('athletes');
  const [latest, setLatest] = useState<{ source: ImportSource; preview: RosterPreview }>();
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(request: { source?: ImportSource; choices?: ReadingChoices }) {
      const source = request.source ?? (await pickFile());
      if (!source) return;
      const { readRoster } = await import('@/utils/file-formats');
      setLatest({ source, preview: await readRoster(source, { existing, ...request.choices }) });
    },
  });
  return {
    preview: latest?.preview,
    isReading: isPending,
    problem: error && (error instanceof ImportError ? error.message : `Couldn't read it. ${error.message}`),
    readText: (text) => mutate({ source: { text } }),
    readFile: () => mutate({}),
    reread: (choices) => mutate({ source: latest?.source, choices }),
    startOver() {
      setLatest(undefined);
      reset();
    },
  };
}
