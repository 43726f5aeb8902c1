import { isJobOpen } from '@fieldvouch/domain';
import type { RemedialAction, StepOutcome } from '@fieldvouch/domain';
import type { ReactElement, ReactNode } from 'react';
import { SectionList } from 'react-native';
import { findJobCertificate } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { selectOpenSiteActions } from '@/services/actions/actionQueries';
import { canRaiseAction } from '@/services/actions/raiseAction';
import type { JobAccess } from '@/services/jobs/jobAccess';
import { calculateStepProgress } from '@/services/jobs/stepProgress';
import { ActionCard } from '../actions/ActionCard';
import { CertificateCard } from '../certificates/CertificateCard';
import { useCardListProps } from '../layout/CardList';
import { Screen } from '../layout/Screen';
import { ReceiptBanners } from '../signOff/ReceiptBanners';
import { StepAnswerCard } from '../steps/StepAnswerCard';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { JobAssetsCard } from './JobAssetsCard';
import { JobFactsCard } from './JobFactsCard';
import { JobSignatures } from './JobSignatures';
import { ReturnReasonBanner } from './ReturnReasonBanner';
import { SiteActionsHeader } from './SiteActionsHeader';
import { StepProgressBar } from './StepProgressBar';

const ACCESS_MESSAGES = {
  viewer: 'This job is not assigned to you, so you can read it but not change it.',
  removed:
    'This job was deleted or given to someone else. It stays here until your work on it is sent.',
};

interface Section {
  key: string;
  header: ReactElement;
  data: (StepOutcome | RemedialAction)[];
}

/** Job Detail for a signed-off job, and for any job of another assignee. */
export function ReadOnlyJobScreen({
  details,
  access,
}: {
  details: JobDetails;
  access: JobAccess;
}): ReactNode {
  const { job, outcomes } = details;
  const { user } = useAccount();
  const listProps = useCardListProps();
  const certificate = useLiveQuery(findJobCertificate, job.id);
  const siteActions = useLiveQuery(selectOpenSiteActions, job.siteId);

  const sections: Section[] = [
    {
      key: 'steps',
      data: outcomes,
      header: (
        <Card title="Steps">
          <StepProgressBar progress={calculateStepProgress(outcomes)} />
        </Card>
      ),
    },
    {
      key: 'actions',
      data: siteActions,
      header: (
        <SiteActionsHeader
          jobId={job.id}
          actionCount={siteActions.length}
          canRaiseAction={access !== 'removed' && canRaiseAction(user, job)}
        />
      ),
    },
  ];

  return (
    <Screen title="Job">
      <SectionList
        {...listProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={(item) => ('step' in item ? item.step.id : item.id)}
        renderSectionHeader={({ section }) => section.header}
        renderItem={({ item, index }) =>
          'step' in item ? (
            <StepAnswerCard outcome={item} stepNumber={index + 1} />
          ) : (
            <ActionCard action={item} />
          )
        }
        ListHeaderComponent={
          <>
            {access === 'assignee' ? (
              <ReceiptBanners details={details} />
            ) : (
              <Banner tone="information" message={ACCESS_MESSAGES[access]} />
            )}
            <ReturnReasonBanner job={job} />
            <JobFactsCard details={details} />
            {certificate && <CertificateCard certificate={certificate} />}
            {!isJobOpen(job) && <JobSignatures details={details} />}
            <JobAssetsCard job={job} isEditable={false} />
          </>
        }
      />
    </Screen>
  );
}
