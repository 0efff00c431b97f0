const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export function getCompassPoint(headingDegrees: number): string {
  const index = Math.round((headingDegrees / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index] ?? COMPASS_POINTS[0];
}

/** Returns the angle, equal to `headingDegrees` modulo 360, that is nearest to `previousDegrees`. */
export function unwrapHeading(previousDegrees: number, headingDegrees: number): number {
  return headingDegrees + 360 * Math.round((previousDegrees - headingDegrees) / 360);
}
