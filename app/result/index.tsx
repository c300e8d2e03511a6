import { createElement, type ComponentType, type ReactElement } from 'react';

import { AlarmReply } from '@/components/assistant/alarm-reply';
import { DirectionsReply } from '@/components/assistant/directions-reply';
import { MusicReply } from '@/components/assistant/music-reply';
import { OpenAppReply } from '@/components/assistant/open-app-reply';
import { ReferralReply } from '@/components/assistant/referral-reply';
import { ReminderReply } from '@/components/assistant/reminder-reply';
import { TimerReply } from '@/components/assistant/timer-reply';
import { AnswerReply } from '@/components/replies/answer-reply';
import { ContactReply } from '@/components/replies/contact-reply';
import { DeviceReply } from '@/components/replies/device-reply';
import { FreeSpaceReply } from '@/components/replies/free-space-reply';
import { MultiStepReply } from '@/components/replies/multi-step-reply';
import { useAiModels } from '@/hooks/use-ai-models';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { findMissingModel } from '@/lib/ai/models/ai-model';
import type { Query } from '@/lib/history/query';
import type { Intent, IntentKind } from '@/lib/intent/intent';
import { isFilteredCleanUp } from '@/lib/requests/file-actions';

import { FileResult } from './file-result';
import { ReplyResult } from './reply-result';

type ReplyComponent = ComponentType<{ query: Query }>;

const REPLY_COMPONENTS: Record<IntentKind, ReplyComponent | null> = {
  search: null,
  file_action: null,
  summarise: AnswerReply,
  answer: AnswerReply,
  contact: ContactReply,
  device_info: DeviceReply,
  alarm: AlarmReply,
  timer: TimerReply,
  reminder: ReminderReply,
  open_app: OpenAppReply,
  directions: DirectionsReply,
  music: MusicReply,
};

/** Returns `null` for a request that is answered with a list of files. */
function getReplyComponent(intent: Intent, canPlan: boolean): ReplyComponent | null {
  if (intent.referral) return ReferralReply;
  if (intent.hasSeveralSteps) return canPlan ? MultiStepReply : null;
  if (intent.action === 'free_space' && !isFilteredCleanUp(intent)) return FreeSpaceReply;
  return REPLY_COMPONENTS[intent.kind];
}

export function ResultScreen({ route }: StackScreenProps<'Result'>): ReactElement {
  const { query } = route.params;
  const { models } = useAiModels();
  // Without a tier that plans, the user takes the steps one at a time from the list of files.
  const replyComponent = getReplyComponent(query.intent, !findMissingModel(models));
  if (!replyComponent) return <FileResult query={query} />;
  return (
    <ReplyResult query={query} isAiReply={replyComponent === AnswerReply || replyComponent === MultiStepReply}>
      {createElement(replyComponent, { query })}
    </ReplyResult>
  );
}
