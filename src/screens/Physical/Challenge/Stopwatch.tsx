import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { formatClock } from '@/rules/format';

import { ElapsedTime } from '../ElapsedTime';

export function Stopwatch() {
  const [startedAtMs, setStartedAtMs] = useState<number | null>(null);
  const isRunning = startedAtMs !== null;
  useKeepAwake(isRunning);
  return (
    <Card>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <Column>
          <Text variant="overline">Stopwatch</Text>
          <Text variant="screenTitle" isTabular>
            {isRunning ? <ElapsedTime startedAtMs={startedAtMs} /> : formatClock(0)}
          </Text>
        </Column>
        <Button
          variant="outlined"
          isCompact
          icon={isRunning ? 'refresh' : 'play'}
          label={isRunning ? 'Reset' : 'Start'}
          onPress={() => setStartedAtMs(isRunning ? null : Date.now())}
        />
      </Row>
    </Card>
  );
}
