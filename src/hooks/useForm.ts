import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';

export interface DiscardPrompt {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export interface Form<Values> {
  values: Values;
  submitCount: number;
  discardPrompt: DiscardPrompt;
  changeValues(changes: Partial<Values>): void;
  /** Returns false once the form is closed, for a tap that lands during its exit animation. */
  beginSubmit(): boolean;
  /** Leaves the screen without asking, by `action` or else by going back. */
  closeForm(action?: NavigationAction): void;
}

/**
 * Holds a form's values, and asks before any way of leaving the screen discards edits. While
 * `isLocked`, as during a save that cannot be cancelled, the user cannot leave.
 */
export function useForm<Values extends object>(
  getInitialValues: () => Values,
  isLocked = false,
): Form<Values> {
  const navigation = useNavigation();
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [submitCount, setSubmitCount] = useState(0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isClosedRef = useRef(false);

  usePreventRemove(isLocked || !shallow(values, initialValues), ({ data }) => {
    if (isClosedRef.current) navigation.dispatch(data.action);
    else if (!isLocked) setBlockedAction(data.action);
  });

  const closeForm = (action: NavigationAction = CommonActions.goBack()): void => {
    isClosedRef.current = true;
    setBlockedAction(undefined);
    // A notification may have opened another screen while a slow save was running.
    if (navigation.isFocused()) navigation.dispatch(action);
  };

  return {
    values,
    submitCount,
    discardPrompt: {
      isVisible: blockedAction !== undefined,
      onConfirm: () => {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
      onCancel: () => setBlockedAction(undefined),
    },
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    beginSubmit: () => {
      Keyboard.dismiss();
      setSubmitCount(submitCount + 1);
      return !isClosedRef.current;
    },
    closeForm,
  };
}
