import { ConnectionBanner } from '@/components/domain/status/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { TopBar } from '@/components/ui/TopBar';

interface BodyHeaderProps {
  addLabel: string;
  /** Leave it out while the empty state offers the action. */
  onAdd?: () => void;
}

/** Keeps Add in view above a long list. */
export function BodyHeader({ addLabel, onAdd }: BodyHeaderProps) {
  return (
    <>
      <TopBar
        actions={
          onAdd && (
            <Button
              label="Add"
              accessibilityLabel={addLabel}
              icon="add"
              isCompact
              onPress={onAdd}
            />
          )
        }
      />
      <ConnectionBanner />
    </>
  );
}
