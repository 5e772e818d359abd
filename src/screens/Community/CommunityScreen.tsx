import { useState } from 'react';

import { SingleChoiceChips } from '@/components/ui/Chips';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TeamsOverview } from '@/screens/Teams/TeamsOverview';

import { Feed } from './Feed';

const SECTION_LABELS = { feed: 'Feed', teams: 'Teams' };

export function CommunityScreen() {
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('feed');
  const title = (
    <ScreenTitle
      title="Community"
      action={
        <SingleChoiceChips
          label="Section"
          options={SECTION_LABELS}
          value={section}
          onChange={setSection}
        />
      }
    />
  );
  return section === 'feed' ? <Feed title={title} /> : <TeamsOverview title={title} />;
}
