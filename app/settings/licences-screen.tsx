import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { LICENCE_SECTIONS } from '@/data/licences';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('licences')} />}>
      <SectionList
        sections={LICENCE_SECTIONS}
        keyExtractor={(credit) => credit.name}
        initialNumToRender={20}
        renderSectionHeader={({ section }) => <SectionHeader isInList title={t(`licences_${section.kind}`)} />}
        renderItem={({ item: { name, licence, author } }) => (
          <ListRow title={name} subtitle={[licence, author].filter(Boolean).join(' · ')} lineCount={3} />
        )}
      />
    </Screen>
  );
}
