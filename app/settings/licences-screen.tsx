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

function describeCredit({ licence, author }: Credit): string {
  return [licence, author].filter(Boolean).join(' · ');
}

function LicenceSheet({ credit, onClose }: { credit: Credit; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={credit.name}
      isFileName
      subtitle={describeCredit(credit)}
      onDismiss={onClose}
      footer={<Button label={t('close')} variant="outlined" onPress={onClose} />}
    >
      <Text variant="caption" selectable>
        {credit.text}
      </Text>
    </Sheet>
  );
}

function CreditRow({ credit }: { credit: Credit }): ReactElement {
  const openSheet = useOpenSheet();
  const showText = (): void =>
    void openSheet((closeSheet) => <LicenceSheet credit={credit} onClose={() => closeSheet()} />);
  return (
    <ListRow
      title={credit.name}
      subtitle={describeCredit(credit)}
      lineCount={3}
      trailing={credit.text && <Icon name="chevron-right" color="onSurfaceVariant" />}
      onPress={credit.text ? showText : undefined}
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
