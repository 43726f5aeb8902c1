import { JOB_STATUS_LABELS } from '@fieldvouch/domain';
import type { JobStatus } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { Pill } from '../ui/Pill';
import type { Appearance } from '../ui/Pill';

const APPEARANCES: Record<JobStatus, Appearance> = {
  scheduled: { tone: 'neutral', icon: 'calendar-outline' },
  in_progress: { tone: 'information', icon: 'play-outline' },
  submitted: { tone: 'information', icon: 'paper-plane-outline' },
  returned: { tone: 'warning', icon: 'arrow-undo-outline' },
  approved: { tone: 'pass', icon: 'checkmark-circle-outline' },
  published: { tone: 'pass', icon: 'ribbon-outline' },
};

export function JobStatusPill({ status }: { status: JobStatus }): ReactNode {
  return <Pill label={JOB_STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
