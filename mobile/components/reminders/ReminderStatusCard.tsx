import type { ReactNode } from 'react';
import type { Reminder } from '@/adapters/types/notifications';
import { ErrorBanner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { LinkRow } from '@/components/ui/LinkRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useReminders } from '@/hooks/useReminders';
import { formatRelativeDateTime } from '@/services/dateFormats';
import { hasVisitedExactAlarmSettings } from '@/services/reminders/exactAlarms';
import { ReminderBanner } from './ReminderBanner';

function NextReminder({ reminders }: { reminders: Reminder[] }): ReactNode {
  const now = useNow();
  const reminder = reminders.find(({ date }) => date > now);
  if (!reminder) {
    return (
      <Text variant="secondary">
        None coming up. You get one the day before each job, when it is due, and at 08:00 on the day
        an action is due.
      </Text>
    );
  }
  return (
    <>
      <Text variant="strong">Next: {formatRelativeDateTime(reminder.date.toISOString(), now)}</Text>
      <IconText icon="alarm-outline">{reminder.subject}</IconText>
    </>
  );
}

/** Shows whether reminders are on, and when the next one is. */
export function ReminderStatusCard(): ReactNode {
  const { permission, status, needsExactAlarmGrant, allowExactAlarms, errorMessage } =
    useReminders();
  const hasVisitedSettings = useLiveQuery(hasVisitedExactAlarmSettings);
  const isOn = permission === 'granted' && status !== null && !status.hasFailed;

  return (
    <Card title="Reminders">
      {isOn && (
        <>
          <Pill label="Reminders are on" tone="pass" icon="notifications-outline" />
          <NextReminder reminders={status.reminders} />
        </>
      )}
      <ReminderBanner />
      {isOn && needsExactAlarmGrant && hasVisitedSettings && (
        <LinkRow title="Reminders arriving late?" onPress={allowExactAlarms}>
          <Text variant="secondary">Check that “Alarms & reminders” is allowed.</Text>
        </LinkRow>
      )}
      <ErrorBanner message={errorMessage} />
    </Card>
  );
}
