import { describeIssues, type CollectionName, type ValidationIssue } from '@moonwren/core';

export class InvalidRecordError extends Error {
  constructor(
    collection: CollectionName,
    readonly issues: readonly ValidationIssue[],
  ) {
    super(`Invalid ${collection} record: ${describeIssues(issues)}`);
  }
}
