import { useStore } from 'zustand';

import { useServices } from './useServices';
import { findPhoneProblem, type PhoneProblem } from '../services/phone/phoneProblems';

/** Returns the most serious of `candidates` that holds now. */
export function usePhoneProblem(candidates: readonly PhoneProblem[]): PhoneProblem | undefined {
  return useStore(useServices().phoneStore, (state) => findPhoneProblem(state, candidates));
}
