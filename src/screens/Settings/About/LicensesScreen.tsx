import { useState } from 'react';

import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

import { ASSET_LICENSES, PACKAGE_LICENSES, type PackageLicense } from './licenses';

export function LicensesScreen() {
  const [openPackage, setOpenPackage] = useState<PackageLicense | null>(null);
  return (
    <>
      <RowListScreen
        header={<TopBar />}
        data={PACKAGE_LICENSES}
        renderRow={(item) => (
          <ListRow title={item.id} subtitle={item.license} onPress={() => setOpenPackage(item)} />
        )}
      >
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
        <Text variant="overline" role="heading">
          Packages
        </Text>
      </RowListScreen>
      {openPackage && (
        <Sheet title={openPackage.id} onClose={() => setOpenPackage(null)}>
          <Column gap={12}>
            {openPackage.paragraphs.map((paragraph, index) => (
              <Text key={index} color="foregroundMuted">
                {paragraph}
              </Text>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
