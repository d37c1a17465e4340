import { idSchema } from '@moonwren/core';
import { z } from 'zod';
import { HttpError } from '../http/errors';

export interface ScopePosition {
  /** The last sequence number that the device received. */
  sequence: number;
  /** The scope's latest checkpoint when the position was issued; identifies the history. */
  checkpoint: { sequence: number; nonce: number };
  /** The access status that the device was last told. */
  isPaused: boolean;
}

/** Positions by scope id. */
export type Cursor = Map<string, ScopePosition>;

const countSchema = z.int().nonnegative();
const cursorSchema = z.array(
  z.tuple([idSchema, countSchema, countSchema, countSchema, z.boolean()]),
);

export function encodeCursor(cursor: Cursor): string {
  const entries: z.infer<typeof cursorSchema> = [...cursor].map(
    ([scopeId, { sequence, checkpoint, isPaused }]) => [
      scopeId,
      sequence,
      checkpoint.sequence,
      checkpoint.nonce,
      isPaused,
    ],
  );
  return Buffer.from(JSON.stringify(entries)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  try {
    const entries = cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
    return new Map(
      entries.map(([scopeId, sequence, checkpointSequence, nonce, isPaused]) => [
        scopeId,
        { sequence, checkpoint: { sequence: checkpointSequence, nonce }, isPaused },
      ]),
    );
  } catch {
    throw new HttpError(400, 'invalid_request', 'since must be a cursor or an ISO 8601 instant');
  }
}
