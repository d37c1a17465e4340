import type { ValueRange } from '../records/fields';

/** `digit` is the first digit of the FDI code. Sides are the child's own. */
const QUADRANTS = [
  { digit: 5, jaw: 'upper', side: 'right' },
  { digit: 6, jaw: 'upper', side: 'left' },
  { digit: 7, jaw: 'lower', side: 'left' },
  { digit: 8, jaw: 'lower', side: 'right' },
] as const;

/** `digit` is the second digit of the FDI code. Eruption ages in months are the ADA's. */
const TOOTH_KINDS = [
  { digit: 1, kind: 'centralIncisor', upper: { min: 8, max: 12 }, lower: { min: 6, max: 10 } },
  { digit: 2, kind: 'lateralIncisor', upper: { min: 9, max: 13 }, lower: { min: 10, max: 16 } },
  { digit: 3, kind: 'canine', upper: { min: 16, max: 22 }, lower: { min: 17, max: 23 } },
  { digit: 4, kind: 'firstMolar', upper: { min: 13, max: 19 }, lower: { min: 14, max: 18 } },
  { digit: 5, kind: 'secondMolar', upper: { min: 25, max: 33 }, lower: { min: 23, max: 31 } },
] as const;

type Quadrant = (typeof QUADRANTS)[number];
export type ToothKind = (typeof TOOTH_KINDS)[number]['kind'];
export type ToothCode = `${Quadrant['digit']}${(typeof TOOTH_KINDS)[number]['digit']}`;

export interface Tooth extends Pick<Quadrant, 'jaw' | 'side'> {
  code: ToothCode;
  kind: ToothKind;
  usualMonths: ValueRange;
}

export const PRIMARY_TEETH: readonly Tooth[] = QUADRANTS.flatMap(({ digit, jaw, side }) =>
  TOOTH_KINDS.map((toothKind) => ({
    code: `${digit}${toothKind.digit}` as const,
    jaw,
    side,
    kind: toothKind.kind,
    usualMonths: toothKind[jaw],
  })),
);

export function findTooth(code: string | undefined): Tooth | undefined {
  return PRIMARY_TEETH.find((tooth) => tooth.code === code);
}
