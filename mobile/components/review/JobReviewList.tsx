import type { ReactElement, ReactNode } from 'react';
import { SectionList } from 'react-native';
import type { JobReview } from '@/services/review/jobReview';
import { ActionCard } from '../actions/ActionCard';
import { useCardListProps } from '../layout/CardList';
import { PhotoGrid } from '../photos/PhotoGrid';
import { StepAnswerCard } from '../steps/StepAnswerCard';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AssetResultCard } from './AssetResultCard';
import { FindingCard } from './FindingCard';
import { ReviewSummary } from './ReviewSummary';
import { SignatureCard } from './SignatureCard';
import { UncheckedAssetsCard } from './UncheckedAssetsCard';
import { VisitCard } from './VisitCard';

/** The list mounts only the elements near the viewport, and identifies them by their `key`. */
interface CardSection {
  key: string;
  data: ReactElement[];
}

function createSections(review: JobReview): CardSection[] {
  const { findings, outcomes, jobAssets, photos, actions, signatures } = review;
  const actionPhotos = photos.filter((photo) => photo.actionId !== null);
  const uncheckedAssets = jobAssets.filter(({ check }) => check === null).map(({ asset }) => asset);
  return [
    {
      key: 'Failures and high risks',
      data: findings.map((finding) => <FindingCard key={finding.id} finding={finding} />),
    },
    { key: 'Visit', data: [<VisitCard key="visit" review={review} />] },
    {
      key: 'Answers',
      data: outcomes.map((outcome, index) => (
        <StepAnswerCard key={outcome.step.id} outcome={outcome} stepNumber={index + 1} />
      )),
    },
    {
      key: 'Assets',
      data: jobAssets.flatMap(({ asset, check }) =>
        check ? (
          <AssetResultCard key={asset.id} asset={asset} check={check} jobPhotos={photos} />
        ) : (
          []
        ),
      ),
    },
    {
      key: 'Assets with no result',
      data:
        uncheckedAssets.length === 0
          ? []
          : [<UncheckedAssetsCard key="assets" assets={uncheckedAssets} />],
    },
    {
      key: 'Actions',
      data: actions.map((action) => <ActionCard key={action.id} action={action} />),
    },
    {
      key: 'Photos of actions',
      data:
        actionPhotos.length === 0
          ? []
          : [
              <Card key="photos">
                <PhotoGrid photos={actionPhotos} />
              </Card>,
            ],
    },
    {
      key: 'Signatures',
      data: [...signatures]
        .sort((left, right) => right.jobVersion - left.jobVersion)
        .map((signature) => (
          <SignatureCard key={signature.id} signature={signature} details={review} />
        )),
    },
  ];
}

export function JobReviewList({ review }: { review: JobReview }): ReactNode {
  const listProps = useCardListProps();
  return (
    <SectionList
      {...listProps}
      sections={createSections(review).filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) => item}
      renderSectionHeader={({ section }) => (
        <Text variant="strong" role="heading">
          {section.key}
        </Text>
      )}
      ListHeaderComponent={<ReviewSummary review={review} />}
    />
  );
}
