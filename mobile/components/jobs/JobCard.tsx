import type { Job } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { JobDueText } from './JobDueText';
import { JobStatusPill } from './JobStatusPill';

interface Props {
  job: Pick<Job, 'due' | 'status'>;
  siteName: string;
  taskTypeName: string;
  now: Date;
  onPress: () => void;
  /** Further lines, such as progress or the assignee. */
  children?: ReactNode;
}

export function JobCard({ job, siteName, taskTypeName, now, onPress, children }: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <Text variant="title">{siteName}</Text>
        <Text>{taskTypeName}</Text>
      </View>
      <WrapRow style={styles.state}>
        <JobDueText job={job} now={now} />
        <JobStatusPill status={job.status} />
      </WrapRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  state: { justifyContent: 'space-between' },
});
