import { isIPv6 } from 'node:net';
import { describeIssues, validateWithSchema } from '@moonwren/core';
import express, { type Request } from 'express';
import type { z } from 'zod';
import { HttpError } from './errors';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const IPV6_GROUP_COUNT = 8;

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

/** An IPv6 client is identified by its /64 prefix, since it can use any address in it. */
export function getClientAddress({ ip = '' }: Pick<Request, 'ip'>): string {
  const isMappedIpv4 = ip.includes('.');
  if (!isIPv6(ip) || isMappedIpv4) {
    return ip;
  }
  const [head = [], tail = []] = ip.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, IPV6_GROUP_COUNT / 2).join(':');
}
