import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { CoverTile } from '@/components/domain/spirit/CoverTile';
import { useOpenPlayer } from '@/components/domain/spirit/useOpenPlayer';
import { useSave } from '@/components/domain/status/useSave';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { DownloadSummary } from '@/database/spirit/audioDownloads';
import { formatMinutes } from '@/rules/format';
import type { AudioSession } from '@/store/api/generated';
import { removeDownload } from '@/store/spirit/downloads';
import { useTheme } from '@/theme/ThemeScope';

import { formatMegabytes } from './formatMegabytes';

export interface Download extends DownloadSummary {
  /** Undefined once the title has left the catalog. */
  session: AudioSession | undefined;
}

export function DownloadRow({ audioSessionId, sizeBytes, session }: Download) {
  const { colors } = useTheme();
  const { runSave } = useSave();
  const openPlayer = useOpenPlayer();
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('fullLibrary');
  const [isConfirming, setIsConfirming] = useState(false);
  const title = session?.title ?? 'No longer in the library';
  const size = formatMegabytes(sizeBytes);
  const cover = (
    <View>
      <CoverTile trackId={audioSessionId} />
      {session && (
        <View
          style={[styles.disc, { backgroundColor: colors.accent, borderColor: colors.surface }]}
        >
          <Icon
            name={session.isFree || hasFeature ? 'play' : 'lock-closed'}
            size={12}
            color="onAccent"
          />
        </View>
      )}
    </View>
  );

  return (
    <Row gap={0}>
      <Column isFlexible>
        <ListRow
          leading={cover}
          title={title}
          subtitle={session ? `${formatMinutes(session.minutes)} · ${size}` : size}
          trailing={null}
          onPress={
            session &&
            (() =>
              session.isFree ? openPlayer(session) : runWithFeature(() => openPlayer(session)))
          }
        />
      </Column>
      <IconButton
        icon="trash-outline"
        label={`Remove ${title}`}
        color="foregroundSubtle"
        onPress={() => setIsConfirming(true)}
        style={styles.remove}
      />
      {upgradeSheet}
      {isConfirming && (
        <ConfirmationSheet
          title="Remove this download?"
          message={`This frees ${size}. Your history stays.`}
          confirmLabel="Remove download"
          onConfirm={() => runSave(removeDownload(audioSessionId))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  remove: { marginRight: -10 },
});
