import type { TestPhone } from './testPhone';
import { offsetPosition } from '../../src/utils/geo';

/** A reported accuracy is the radius that holds 68% of fixes: 1.51 standard deviations per axis. */
const DEVIATIONS_PER_ACCURACY = 1.51;

/** Adds an independent normal error to each fix. The same `seed` gives the same errors. */
export function addFixJitter({ location }: TestPhone, seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (seed + 1) * 7919;
  const getUniformValue = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  const buildExactFix = location.buildFix.bind(location);
  location.buildFix = (overrides) => {
    const fix = buildExactFix(overrides);
    const errorM =
      (fix.accuracyM / DEVIATIONS_PER_ACCURACY) * Math.sqrt(-2 * Math.log(getUniformValue()));
    const angle = 2 * Math.PI * getUniformValue();
    return {
      ...fix,
      ...offsetPosition(fix, { northM: errorM * Math.cos(angle), eastM: errorM * Math.sin(angle) }),
    };
  };
}
