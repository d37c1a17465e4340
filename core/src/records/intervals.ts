/** Arguments for `schema.refine`: `end`, if present, is not before `start`. */
export const END_NOT_BEFORE_START: [
  check: (interval: { start: string; end?: string }) => boolean,
  parameters: { path: string[]; error: string },
] = [
  ({ start, end }) => end === undefined || Date.parse(end) >= Date.parse(start),
  { path: ['end'], error: 'end_before_start' },
];
