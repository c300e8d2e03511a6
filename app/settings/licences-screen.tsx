import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOpenSheet } from '@/contexts/sheets';
import { loadLicenceSections, type Credit } from '@/data/licences';

function CreditRow({ credit: { name, licence, author, text } }: { credit: Credit }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const subtitle = [licence, author].filter(Boolean).join(' · ');

  function showLicenceText(): void {
    void openSheet((closeSheet) => (
      <Sheet
        title={name}
        isFileName
        subtitle={subtitle}
        onDismiss={closeSheet}
        footer={<Button label={t('close')} variant="outlined" onPress={() => closeSheet()} />}
      >
        <Text variant="caption" selectable>
          {text}
        </Text>
      </Sheet>
    ));
  }

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      lineCount={3}
      trailing={text && <Icon name="chevron-right" color="onSurfaceVariant" />}
      onPress={text ? showLicenceText : undefined}
    />
  );
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [sections] = useState(loadLicenceSections);
  return (
    <Screen header={<Header title={t('licences')} />}>
      <SectionList
        sections={sections}
        keyExtractor={(credit) => credit.name}
        initialNumToRender={20}
        renderSectionHeader={({ section }) => <SectionHeader isInList title={t(`licences_${section.kind}`)} />}
        renderItem={({ item }) => <CreditRow credit={item} />}
      />
    </Screen>
  );
}
