import { describeIssues, validateWithSchema } from '@moonwren/core';
import express, { type Request } from 'express';
import type { z } from 'zod';
import { HttpError } from './errors';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

export function readJsonBody(maxBytes = DEFAULT_MAX_BODY_BYTES) {
  return express.json({ limit: maxBytes });
}

/** Returns the parsed `input`, or throws a 400 that names the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = validateWithSchema(schema, input);
  if (!result.success) {
    throw new HttpError(400, 'invalid_request', describeIssues(result.issues));
  }
  return result.record;
}

/** `request.ip` is undefined once the client has disconnected. */
export function getClientAddress(request: Request): string {
  return request.ip ?? '';
}
