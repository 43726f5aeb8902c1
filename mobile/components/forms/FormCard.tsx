import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Card } from '../ui/Card';

/** A card that spaces its children as form fields. */
export function FormCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
