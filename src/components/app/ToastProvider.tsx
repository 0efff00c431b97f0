import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '../../constants/time';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { ToastContext, type Toast } from '../../hooks/useToast';
import { brandColors, palettes } from '../../theme/palette';
import { FLOATING_SHADOW, radii, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Touchable from '../Touchable';

const DURATION_MS = 4 * SECOND_MS;
/** Leaves time to reach the action with a screen reader. */
const DURATION_WITH_ACTION_MS = 15 * SECOND_MS;
/** Clears a footer button and the Add button. */
const BOTTOM_OFFSET = 84;

export default function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { scheduler } = useServices();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.action ? `${toast.message}. ${toast.action.label}` : toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    return scheduler.scheduleTask(toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS, () =>
      setToast(null),
    );
  }, [scheduler, toast]);

  const runToastAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <View style={styles.toast}>
            <AppText
              variant="small"
              weight="semibold"
              color={brandColors.white}
              style={styles.message}
            >
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable label={toast.action.label} onPress={runToastAction}>
                <AppText
                  variant="small"
                  weight="extrabold"
                  color={brandColors.amberLight}
                  isCentered
                >
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: palettes.dark.border,
    borderRadius: radii.md,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
});
