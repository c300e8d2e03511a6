import { createElement, type ComponentType, type ReactElement } from 'react';

import { AnswerReply } from '@/components/replies/answer-reply';
import { ContactReply } from '@/components/replies/contact-reply';
import { DeviceReply } from '@/components/replies/device-reply';
import { FreeSpaceReply } from '@/components/replies/free-space-reply';
import { MultiStepReply } from '@/components/replies/multi-step-reply';
import { PhoneTaskReply } from '@/components/replies/phone-task-reply';
import { useAiModels } from '@/hooks/use-ai-models';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { findMissingModel } from '@/lib/ai/models/ai-model';
import type { Query } from '@/lib/history/query';
import type { Intent } from '@/lib/intent/intent';
import { isFilteredCleanUp } from '@/lib/requests/file-actions';

import { FileResult } from './file-result';
import { ReplyResult } from './reply-result';

/** Returns `null` for a request that is answered with a list of files. */
function getReplyComponent(intent: Intent, canPlan: boolean): ComponentType<{ query: Query }> | null {
  if (intent.hasSeveralSteps) return canPlan ? MultiStepReply : null;
  switch (intent.kind) {
    case 'search':
      return null;
    case 'summarise':
    case 'answer':
      return AnswerReply;
    case 'file_action':
      return intent.action === 'free_space' && !isFilteredCleanUp(intent) ? FreeSpaceReply : null;
    case 'contact':
      return ContactReply;
    case 'device_info':
      return DeviceReply;
    case 'alarm':
    case 'timer':
    case 'reminder':
    case 'open_app':
    case 'directions':
    case 'music':
      return PhoneTaskReply;
  }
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
