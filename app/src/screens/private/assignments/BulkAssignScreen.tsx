import { countOf, REFERRAL_FILE_LIMITS } from '@porchlight/domain';
import { useState, type ReactNode } from 'react';
import { PlanChoices } from '../../../components/assigning/PlanChoices';
import { PlanSummary } from '../../../components/assigning/PlanSummary';
import { ReferralSourceCard } from '../../../components/assigning/ReferralSourceCard';
import { BulkResults } from '../../../components/assignments/BulkResults';
import { Banner, Box, Button, EmptyState, ProgressBar } from '../../../components/common';
import { LeaveGuard } from '../../../components/modals';
import type { AssignmentPlan, PlanPreview } from '../../../hooks/assigning/useAssignmentPlan';
import type { ReferralSource, ReferralSourcing } from '../../../hooks/assigning/useReferralSource';
import { useOfflineReason, useSession } from '../../../hooks/useClient';
import { messageOf } from '../../../hooks/useSchemaForm';
import { DetailPage, PageScroll } from '../../../layouts';

interface BulkAssignScreenProps {
  sourcing: ReferralSourcing;
  plan: AssignmentPlan;
  onPickStudents: () => void;
  onDone: () => void;
}

function Step({
  title = 'Assign in bulk',
  footer,
  children,
}: {
  title?: string;
  footer?: ReactNode;
  children: ReactNode;
}) {
  return (
    <DetailPage title={title} footer={footer}>
      <PageScroll>{children}</PageScroll>
    </DetailPage>
  );
}

function StartStep({ sourcing, onPickStudents }: BulkAssignScreenProps) {
  const hasStudents = useSession().district.schools.length > 0;
  return (
    <Step>
      {!hasStudents && (
        <Banner
          tone="warning"
          title="Import your roster first"
          message="Referrals are matched to your students, and there are none yet."
          action={<Button small look="link" label="Go to Students" onPress={onPickStudents} />}
        />
      )}
      <Banner message={sourcing.failure} />
      <EmptyState
        icon="document-attach-outline"
        title="Start from a referral file"
        hint={`A CSV or Excel file of up to ${countOf(REFERRAL_FILE_LIMITS.maxRows, 'row')}, with a student number column. It can also give the type, advocate, due date and reason. You see a preview first.`}
        action={
          <>
            <Button
              label="Choose a file"
              disabledBecause={useOfflineReason()}
              onPress={sourcing.chooseFile}
            />
            <Button
              small
              look="link"
              label="Pick from the Students tab instead"
              onPress={onPickStudents}
            />
          </>
        }
      />
    </Step>
  );
}

function ChoicesStep({
  sourcing,
  plan,
  source,
}: BulkAssignScreenProps & { source: ReferralSource }) {
  const offlineReason = useOfflineReason();
  const isUsable = source.rows.length > 0 && !source.ambiguousDate;
  const obstacle = source.ambiguousDate
    ? 'Say how the dates are written first.'
    : 'No row can be used. Choose another file.';
  const footer = (
    <>
      <Banner message={plan.form.failure} />
      <Button
        label="Preview"
        disabledBecause={isUsable ? offlineReason : obstacle}
        onPress={plan.form.submit}
      />
    </>
  );
  return (
    <Step footer={footer}>
      <Banner message={sourcing.failure} />
      <ReferralSourceCard {...sourcing} source={source} />
      {isUsable && <PlanChoices plan={plan} isFromFile={Boolean(source.file)} />}
    </Step>
  );
}

function PreviewStep({ plan, preview }: { plan: AssignmentPlan; preview: PlanPreview }) {
  const offlineReason = useOfflineReason();
  const [failure, setFailure] = useState<string>();
  const { length } = preview.planned;
  function assign() {
    setFailure(undefined);
    return plan
      .assign()
      .catch((error) => setFailure(`${messageOf(error)} Nothing will be assigned twice.`));
  }
  const footer = (
    <>
      <Banner message={failure} />
      {plan.progress && <ProgressBar label="Assigning" {...plan.progress} />}
      <Box className="flex-row gap-3">
        <Button
          look="secondary"
          label="Change"
          disabled={Boolean(plan.progress)}
          onPress={plan.revise}
        />
        <Button
          label={`Assign ${countOf(length, 'referral')}`}
          disabledBecause={length === 0 ? 'There is nothing left to assign.' : offlineReason}
          onPress={assign}
          className="flex-1"
        />
      </Box>
    </>
  );
  return (
    <Step title="Preview" footer={footer}>
      <PlanSummary plan={plan} preview={preview} />
    </Step>
  );
}

export function BulkAssignScreen(props: BulkAssignScreenProps) {
  const { sourcing, plan, onDone } = props;
  if (!sourcing.source) return <StartStep {...props} />;
  if (plan.results) {
    return (
      <Step footer={<Button label="Done" onPress={onDone} />}>
        <BulkResults results={plan.results} done="created" />
      </Step>
    );
  }
  return (
    <>
      {plan.preview ? (
        <PreviewStep plan={plan} preview={plan.preview} />
      ) : (
        <ChoicesStep {...props} source={sourcing.source} />
      )}
      <LeaveGuard form={plan.form} />
    </>
  );
}
