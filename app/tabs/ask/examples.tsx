import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { SENTENCE_LANGUAGES } from '@/constants/languages';
import { EXAMPLE_REQUESTS, EXAMPLE_TOPICS, SUGGESTION_TOPICS, type ExampleTopic } from '@/data/example-requests';
import { useRequestLanguage, useUiLanguage } from '@/hooks/use-locale';

const TOPIC_ICONS: Record<ExampleTopic, IconName> = {
  idCard: 'badge',
  recentPdfs: 'picture-as-pdf',
  largeVideos: 'movie',
  alarm: 'alarm',
  bill: 'receipt-long',
  move: 'sd-card',
  message: 'sms',
  battery: 'battery-charging-full',
};

function useExampleRequests(): Record<ExampleTopic, string> {
  const requestLanguage = useRequestLanguage();
  const uiLanguage = useUiLanguage();
  return EXAMPLE_REQUESTS[SENTENCE_LANGUAGES.find((language) => language === requestLanguage) ?? uiLanguage];
}

export function SuggestionChips({ onSubmit }: { onSubmit(text: string): void }): ReactElement {
  const requests = useExampleRequests();
  return (
    <Row gap="sm" wraps>
      {SUGGESTION_TOPICS.map((topic) => (
        <Chip key={topic} icon={TOPIC_ICONS[topic]} label={requests[topic]} onPress={() => onSubmit(requests[topic])} />
      ))}
    </Row>
  );
}

/** Requests for the user to adapt before sending. */
export function ExampleList({ onChoose }: { onChoose(text: string): void }): ReactElement {
  const { t } = useTranslation('ask');
  const requests = useExampleRequests();
  return (
    <Column>
      <SectionHeader title={t('examples')} />
      <FullBleed>
        {EXAMPLE_TOPICS.map((topic) => (
          <ListRow
            key={topic}
            title={requests[topic]}
            lineCount={2}
            leading={<Icon name={TOPIC_ICONS[topic]} color="primary" />}
            trailing={<Icon name="south-west" size={18} color="onSurfaceVariant" />}
            onPress={() => onChoose(requests[topic])}
          />
        ))}
      </FullBleed>
    </Column>
  );
}
