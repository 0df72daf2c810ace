import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../assets/icons';
import {colors, radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message?: string;
  /** Buttons that offer the way forward. */
  children?: ReactNode;
}

/** A centred message in place of content: empty, denied, failed or awaiting an answer. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={40} color="gold" />
        </View>
      )}
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.header,
  },
  message: {marginBottom: spacing.md},
});
