import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GeneratedReplyCard } from '@/components/ai/generated-reply-card';
import { PlanStepRow, useDescribeStep } from '@/components/ai/plan-step-row';
import { TierGate } from '@/components/ai/tier-gate';
import { usePlanExecution, type PlanExecution } from '@/components/ai/use-plan-execution';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useGeneratedReply } from '@/hooks/use-generated-reply';
import type { Query } from '@/lib/history/query';

function PlanControls({ execution, stepCount }: { execution: PlanExecution; stepCount: number }): ReactElement {
  const { t } = useTranslation('answers');
  const { doneCount, isRunning, runNextStep } = execution;
  if (doneCount === stepCount) return <Notice icon="check-circle" accent="green" text={t('planDone')} />;
  return (
    <>
      <Button
        size="large"
        label={t('startStep', { stepNumber: doneCount + 1 })}
        isLoading={isRunning}
        onPress={runNextStep}
      />
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {t('confirmsEachStep')}
      </Text>
    </>
  );
}

function Plan({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('answers');
  const { languageAssistant } = useRuntime();
  const describeStep = useDescribeStep();
  const reply = useGeneratedReply(({ signal }) => languageAssistant.planSteps(query, signal));
  const steps = reply.result ?? [];
  const execution = usePlanExecution(steps);
  const replyText = steps
    .map(describeStep)
    .map(({ title, subject }, stepIndex) => `${stepIndex + 1}. ${title} (${subject})`)
    .join('\n');

  return (
    <>
      <GeneratedReplyCard
        query={query}
        reply={reply}
        replyText={replyText}
        activityText={t('planning')}
        warningText={t('planCanBeWrong')}
      >
        {steps.map((step, stepIndex) => (
          <PlanStepRow key={stepIndex} step={step} stepIndex={stepIndex} isDone={stepIndex < execution.doneCount} />
        ))}
      </GeneratedReplyCard>
      {steps.length > 0 && <PlanControls execution={execution} stepCount={steps.length} />}
    </>
  );
}

/** The reply to a request with `hasSeveralSteps`: a plan to review, and to run one confirmed step at a time. */
export function MultiStepReply({ query }: { query: Query }): ReactElement {
  return (
    <TierGate key={query.id} feature="plan">
      <Plan query={query} />
    </TierGate>
  );
}
