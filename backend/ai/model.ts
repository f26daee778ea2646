import type * as z from 'zod';

export interface ModelRequest {
  readonly task: 'generate' | 'analyze' | 'feedback';
  /** Ours alone: nothing that a coach typed goes here. */
  readonly instructions: string;
  /** Sent as JSON, so that a coach's text stays data. */
  readonly data: unknown;
  readonly schema: z.ZodType;
  readonly signal: AbortSignal;
}

export interface Model {
  /** Resolves to the model's parsed JSON, which the caller still has to validate. */
  complete(request: ModelRequest): Promise<unknown>;
}
