import { Button } from '@/components/ui/Button';
import { EdgeScroller } from '@/components/ui/EdgeScroller';
import { EmptyView } from '@/components/ui/EmptyView';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

interface QuestionsProps {
  questions: string[];
  onSelect: (question: string) => void;
}

/** Fills an empty thread. */
export function Welcome({ questions, onSelect }: QuestionsProps) {
  return (
    <>
      <EmptyView
        title="Ask at any hour"
        message="The concierge knows your practice and remembers what you tell it."
      />
      {questions.length > 0 && (
        <RowGroup label="Try asking">
          {questions.map((question) => (
            <ListRow
              key={question}
              title={question}
              trailing={<Icon name="arrow-up-circle-outline" color="accent" />}
              onPress={() => onSelect(question)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function QuestionStrip({ questions, onSelect }: QuestionsProps) {
  return (
    <EdgeScroller>
      {questions.map((question) => (
        <Button
          key={question}
          label={question}
          variant="outlined"
          color="foregroundMuted"
          isCompact
          onPress={() => onSelect(question)}
        />
      ))}
    </EdgeScroller>
  );
}
