import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatGregorianDate} from '../../i18n/formatDate';
import {LAST_HIJRI_YEAR, type Occurrence} from '../../model/hijriCalendar';
import {radii} from '../../utils/theme';
import {AppText} from '../AppText';
import {Card, cardStyles} from '../Card';
import {CountdownDigits} from './CountdownDigits';

interface CountdownCardProps {
  title: string;
  /** Says which day it is, while the season is under way. */
  status: string | null;
  next: Occurrence | null;
  /** Receives the Gregorian date of `next`. */
  formatCaption(date: string): string;
  isHighlighted: boolean;
  children?: ReactNode;
}

export function CountdownCard({
  title,
  status,
  next,
  formatCaption,
  isHighlighted,
  children,
}: CountdownCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={[styles.card, isHighlighted && cardStyles.highlighted]}>
      <View>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {status !== null && (
          <AppText variant="bodyStrong" color="primary">
            {status}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {next
            ? formatCaption(formatGregorianDate(t, next.gregorianDate))
            : t('calendar.beyondRange', {lastYear: LAST_HIJRI_YEAR})}
        </AppText>
      </View>
      {next && <CountdownDigits countdown={next.countdown} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.xl},
});
