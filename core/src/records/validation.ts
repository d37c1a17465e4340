import type { z } from 'zod';
import { FUTURE_TOLERANCE_MS, HOUR_MS, type Instant } from '../time';
import { getCollection, type CollectionName, type RecordOf } from './collections';

/** A date has no time zone, so it is in the future only once it is so at UTC+14. */
const FUTURE_DATE_TOLERANCE_MS = 14 * HOUR_MS;

export interface ValidationIssue {
  /** The dotted path of the field; empty for the whole record. */
  path: string;
  /** `required`, `out_of_range`, `too_long`, `in_future`, `invalid`, or a refinement's message. */
  code: string;
  message: string;
}

export type ValidationResult<Document> =
  { success: true; record: Document } | { success: false; issues: ValidationIssue[] };

function getIssueCode(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') {
    return issue.message;
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string' ? 'too_long' : 'out_of_range';
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number' ? 'out_of_range' : 'required';
  }
  return issue.input === undefined ? 'required' : 'invalid';
}

export function validateWithSchema<Document>(
  schema: z.ZodType<Document>,
  input: unknown,
): ValidationResult<Document> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return { success: true, record: result.data };
  }
  const issues = result.error.issues.map((issue) => ({
    path: issue.path.join('.'),
    code: getIssueCode(issue),
    message: issue.message,
  }));
  return { success: false, issues };
}

function findFutureFields(
  record: object,
  fields: readonly string[],
  now: Instant,
): ValidationIssue[] {
  return fields.flatMap((path) => {
    const value: unknown = Reflect.get(record, path);
    if (typeof value !== 'string') {
      return [];
    }
    const toleranceMs = value.includes('T') ? FUTURE_TOLERANCE_MS : FUTURE_DATE_TOLERANCE_MS;
    return Date.parse(value) > Date.parse(now) + toleranceMs
      ? [{ path, code: 'in_future', message: `${value} is in the future (now: ${now})` }]
      : [];
  });
}

/** Applies the collection's schema and time rules. Forms, the device and the server all call it. */
export function validateRecord<Name extends CollectionName>(
  name: Name,
  input: unknown,
  now: Instant,
): ValidationResult<RecordOf<Name>> {
  const { schema, pastFields = [] } = getCollection(name);
  const result = validateWithSchema(schema, input);
  if (!result.success) {
    return result;
  }
  const issues = findFutureFields(result.record, pastFields, now);
  return issues.length > 0
    ? { success: false, issues }
    : { success: true, record: result.record as RecordOf<Name> };
}

export function describeIssues(issues: readonly ValidationIssue[]): string {
  return issues.map(({ path, message }) => `${path || 'record'}: ${message}`).join('; ');
}
