import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '@/constants/theme';
import type { Tone } from '@/constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  pass: 'checkmark-circle-outline',
  fail: 'alert-circle-outline',
  warning: 'warning-outline',
  information: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface Props {
  tone: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, action }: Props): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <View
        accessible
        role={tone === 'fail' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.row}
      >
        <Icon name={TONE_ICONS[tone]} color={foreground} />
        <View style={styles.text}>
          {title !== undefined && (
            <Text variant="strong" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

/** Shows the `errorMessage` of a command, and nothing when it is null. */
export function ErrorBanner({ message }: { message: string | null }): ReactNode {
  return message !== null && <Banner tone="fail" message={message} />;
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
