import type { ReactNode } from 'react';
import { EditableJobGate } from '@/components/jobs/EditableJobGate';
import { SignOffForm } from '@/components/signOff/SignOffForm';

export default function SignOffScreen(): ReactNode {
  return <EditableJobGate>{(details) => <SignOffForm details={details} />}</EditableJobGate>;
}
