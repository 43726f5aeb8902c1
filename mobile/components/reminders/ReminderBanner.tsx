import type { ComponentProps, ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useReminders } from '@/hooks/useReminders';
import type { Reminders } from '@/hooks/useReminders';
import { hasVisitedExactAlarmSettings } from '@/services/reminders/exactAlarms';

function findBannerProps(
  reminders: Reminders,
  hasVisitedSettings: boolean,
): ComponentProps<typeof Banner> | null {
  const { permission, status, needsExactAlarmGrant } = reminders;
  if (permission === 'undetermined') {
    return {
      tone: 'information',
      title: 'Reminders are off',
      message: 'Get a reminder the day before each job and when it is due, even with no signal.',
      action: { label: 'Turn on reminders', onPress: reminders.enableReminders },
    };
  }
  if (permission === 'denied') {
    return {
      tone: 'warning',
      title: 'Reminders are off',
      message: 'Allow notifications for Fieldvouch, so that you do not miss a job.',
      action: { label: 'Open Settings', onPress: reminders.enableReminders },
    };
  }
  if (status?.hasFailed) {
    return {
      tone: 'warning',
      title: 'Some reminders are not set',
      message: 'This phone did not accept them. If trying again does not help, restart the phone.',
      action: { label: 'Set reminders again', onPress: reminders.retryReminders },
    };
  }
  if (permission === 'granted' && needsExactAlarmGrant && !hasVisitedSettings) {
    return {
      tone: 'information',
      title: 'Get reminders on time',
      message: 'They can be an hour late until you allow “Alarms & reminders” for Fieldvouch.',
      action: { label: 'Open alarm settings', onPress: reminders.allowExactAlarms },
    };
  }
  return null;
}

/** Shows what stops reminders from arriving on time and how to fix it, or nothing. */
export function ReminderBanner(): ReactNode {
  const reminders = useReminders();
  const bannerProps = findBannerProps(reminders, useLiveQuery(hasVisitedExactAlarmSettings));
  if (!bannerProps) return null;
  return (
    <>
      <Banner {...bannerProps} />
      <ErrorBanner message={reminders.errorMessage} />
    </>
  );
}
