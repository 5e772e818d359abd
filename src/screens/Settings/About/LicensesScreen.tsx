import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

import { ASSET_LICENSES, PACKAGE_LICENSES } from './licenses';

export function LicensesScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Licences" description="Tercet is made with these open works." />
      <RowGroup label="Fonts, icons and voices">
        {ASSET_LICENSES.map(({ icon, name, holder, license }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={name}
            subtitle={`© ${holder}`}
          >
            <Text variant="captionStrong" color="accent">
              {license}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
      <RowGroup label="Software">
        {Object.entries(PACKAGE_LICENSES).map(([name, license]) => (
          <Row key={name} accessible style={styles.package}>
            <Text variant="caption" color="foreground" style={styles.name}>
              {name}
            </Text>
            <Text variant="captionStrong" color="accent" style={styles.license}>
              {license}
            </Text>
          </Row>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  package: { paddingVertical: 12 },
  name: { flex: 1 },
  license: { maxWidth: '40%', textAlign: 'right' },
});
