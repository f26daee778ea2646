import type * as z from 'zod';

/** What one callable takes and gives. The server parses `input`; `output` only carries its type. */
export interface Contract {
  readonly access: 'coach' | 'public';
  readonly input: z.ZodType;
  readonly output: z.ZodType;
}

export type Contracts = Record<string, Contract>;
