import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';

export interface Form<Values> {
  values: Values;
  wasSubmitted: boolean;
  guard: DiscardGuard;
  changeValues(changes: Partial<Values>): void;
  markSubmitted(): void;
}

/** Holds a form's values, and asks before edited ones are discarded. */
export function useForm<Values extends object>(getInitialValues: () => Values): Form<Values> {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setSubmitted] = useState(false);
  return {
    values,
    wasSubmitted,
    guard: useDiscardGuard(!shallow(values, initialValues)),
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    markSubmitted: () => setSubmitted(true),
  };
}
