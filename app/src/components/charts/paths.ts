export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Path data for a rounded rectangle. Joining many into one `Path` keeps a chart to a few native views. */
export function getRectanglePath({ x, y, width, height }: Rectangle, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

export function getCirclePath(x: number, y: number, radius: number): string {
  return getRectanglePath(
    { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
    radius,
  );
}
