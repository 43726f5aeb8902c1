import { formatCoordinates } from '@fieldvouch/domain';
import type { AuditEvent } from '@fieldvouch/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { describeAuditEvent } from '@/services/audit/describeAuditEvent';
import { formatDateTime } from '@/services/dateFormats';
import { Banner } from '../ui/Banner';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';

/** A larger difference between device and server time means offline work or a wrong clock. */
const USUAL_SYNC_DELAY_MINUTES = 2;

/** One audit event in plain words. It has no controls or background, so it fits in any `Card`. */
export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const { summary, details, actorName, conflictCause } = useLiveQuery(describeAuditEvent, event);
  const recordedAt = event.recordedAt ?? event.at;
  const isDelayed = Math.abs(differenceInMinutes(event.at, recordedAt)) > USUAL_SYNC_DELAY_MINUTES;
  return (
    <View style={styles.row}>
      {conflictCause !== null && (
        <Banner tone="warning" title="Not accepted" message={conflictCause} />
      )}
      <Text variant="strong">{summary}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="secondary" color={colors.text}>
          {detail}
        </Text>
      ))}
      <IconText icon="person-outline">
        {actorName}, {formatDateTime(recordedAt)}
      </IconText>
      {isDelayed && (
        <IconText icon="cloud-done-outline">Received {formatDateTime(event.at)}</IconText>
      )}
      {event.lat !== null && (
        <IconText icon="location-outline">{formatCoordinates(event)}</IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs } });
