import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called for every answer, before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="foregroundMuted">{message}</Text>
      <Column gap={8}>
        <Button
          label={confirmLabel}
          color={isDestructive ? 'danger' : 'accent'}
          onPress={handleConfirm}
        />
        <Button label="Cancel" variant="outlined" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
