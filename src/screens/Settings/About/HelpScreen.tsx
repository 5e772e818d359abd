import { useState } from 'react';

import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_PADDING } from '@/theme/metrics';

import { ContactGroup } from './ContactGroup';
import { HELP_SECTIONS } from './helpTopics';

export function HelpScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Help" />
      <Notice
        icon="medkit-outline"
        message="Tercet gives no medical advice. Ask a clinician about pain or a health condition. In an emergency, call your local emergency number."
      />
      {Object.entries(HELP_SECTIONS).map(([label, answers]) => (
        <RowGroup key={label} label={label}>
          {Object.entries(answers).map(([question, answer]) => (
            <QuestionRow key={question} question={question} answer={answer} />
          ))}
        </RowGroup>
      ))}
      <ContactGroup />
    </Screen>
  );
}

function QuestionRow({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={question}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="foregroundSubtle"
            />
          }
        />
      </Touchable>
      {isExpanded && (
        <Entrance style={{ paddingBottom: CARD_PADDING }}>
          <Text color="foregroundMuted">{answer}</Text>
        </Entrance>
      )}
    </>
  );
}
