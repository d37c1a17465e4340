/** Consecutive variants get well-separated hues. */
const GOLDEN_ANGLE_DEGREES = 137.5;
const MAX_TILT_DEGREES = 16;
/** The number of spots on the cheek, by variant: a rash that fades over variants 2 to 4. */
const RASH_SPOT_COUNTS = [0, 0, 22, 12, 4];

function drawRash(spotCount: number): string {
  return Array.from({ length: spotCount }, (_, index) => {
    const transform = `rotate(${index * GOLDEN_ANGLE_DEGREES} 535 485)`;
    return `<circle cx="${535 + 9 * Math.sqrt(index)}" cy="485" r="${4 + (index % 3)}" fill="#c9524a" transform="${transform}"/>`;
  }).join('');
}

/** Returns a 900x1200 SVG of a swaddled baby on a blanket. Each `variant` has its own colors. */
export function drawSamplePicture(variant: number): string {
  const blanketHue = Math.round(210 + variant * GOLDEN_ANGLE_DEGREES) % 360;
  const swaddleHue = (blanketHue + 190) % 360;
  const tilt = Math.round(Math.cos(variant * 2) * MAX_TILT_DEGREES);
  const swaddle =
    'M450 190c150 0 235 120 235 290 0 260-95 540-235 540S215 740 215 480c0-170 85-290 235-290z';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <defs>
    <pattern id="stars" width="180" height="180" patternUnits="userSpaceOnUse" patternTransform="rotate(18)">
      <path d="M45 20l7 18 18 7-18 7-7 18-7-18-18-7 18-7z" fill="hsl(${blanketHue},45%,86%)"/>
      <circle cx="135" cy="135" r="7" fill="hsl(${blanketHue},45%,86%)"/>
    </pattern>
    <clipPath id="swaddle"><path d="${swaddle}"/></clipPath>
  </defs>
  <rect width="900" height="1200" fill="hsl(${blanketHue},30%,68%)"/>
  <rect width="900" height="1200" fill="url(#stars)"/>
  <g transform="rotate(${tilt} 450 600)">
    <path d="${swaddle}" transform="translate(16 22)" opacity="0.14"/>
    <g clip-path="url(#swaddle)">
      <path d="${swaddle}" fill="hsl(${swaddleHue},55%,92%)"/>
      <circle cx="450" cy="430" r="160" fill="#e9b896"/>
      <path d="M700 480Q560 640 200 720V1040H700z" fill="hsl(${swaddleHue},48%,85%)"/>
      <path d="M200 490Q340 680 700 800V1040H200z" fill="hsl(${swaddleHue},45%,79%)"/>
    </g>
    <circle cx="355" cy="478" r="28" fill="#e39a86"/>
    <circle cx="545" cy="478" r="28" fill="#e39a86"/>
    ${drawRash(RASH_SPOT_COUNTS[variant] ?? 0)}
    <path d="M358 420q30 26 60 0M482 420q30 26 60 0M428 505q22 18 44 0M452 274q-34 34 0 52q24 4 20-18"
      fill="none" stroke="#6b4632" stroke-width="9" stroke-linecap="round"/>
  </g>
</svg>`;
}

export function drawSamplePictureUri(variant: number): string {
  return `data:image/svg+xml,${encodeURIComponent(drawSamplePicture(variant))}`;
}
