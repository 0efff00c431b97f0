export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
