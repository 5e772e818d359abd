import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const GUIDELINES = [
  {
    icon: 'heart-outline',
    title: 'Be kind',
    subtitle: 'No harassment, hate or remarks about anyone’s body.',
  },
  {
    icon: 'medkit-outline',
    title: 'Speak from experience',
    subtitle: 'No medical advice, extreme diets or unsafe training.',
  },
  {
    icon: 'images-outline',
    title: 'Share what is yours',
    subtitle: 'No adverts, explicit images or other people’s details.',
  },
] as const;

interface GuidelinesSheetProps {
  /** Adds the button that accepts the guidelines. */
  onAccept?: () => void;
  onClose: () => void;
}

export function GuidelinesSheet({ onAccept, onClose }: GuidelinesSheetProps) {
  return (
    <Sheet title="Community guidelines" onClose={onClose}>
      <RowGroup>
        {GUIDELINES.map(({ icon, ...text }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} />} {...text} />
        ))}
      </RowGroup>
      <Text variant="caption">Coaches review reports and remove what breaks these guidelines.</Text>
      {onAccept && <Button label="Agree and post" onPress={onAccept} />}
    </Sheet>
  );
}
