import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';

interface RowActionProps {
  label: string;
  color?: ColorName;
  isLocked?: boolean;
}

/** Names what pressing its row does. */
export function RowAction({ label, color = 'accent', isLocked = false }: RowActionProps) {
  return (
    <Row gap={4}>
      {isLocked && <Icon name="lock-closed-outline" size={14} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Row>
  );
}
