import { useState, type ReactElement } from 'react';

import AppButton from './AppButton';
import ConfirmDialog from './ConfirmDialog';

interface Props {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** A red outline button that asks for confirmation. */
export default function DestructiveButton({
  label,
  onConfirm,
  ...dialogText
}: Props): ReactElement {
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <AppButton variant="danger" icon="trash" label={label} onPress={() => setConfirming(true)} />
      <ConfirmDialog
        {...dialogText}
        isDestructive
        isVisible={isConfirming}
        icon="trash"
        onCancel={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false);
          onConfirm();
        }}
      />
    </>
  );
}
