import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsPro} from '../../hooks/useIsPro';
import {useSavedGates} from '../../hooks/useSavedGates';
import {formatGateLabel, formatSavedGateCaption} from '../../i18n/formatGate';
import type {SavedGate} from '../../model/savedGates';
import {colors, radii, spacing} from '../../utils/theme';
import {GateSummary} from '../gates/GateSummary';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';

/** On a narrower screen, two icons leave the gate's name one word a line. */
const MIN_TWO_ICON_WIDTH_DP = 360;

interface ActiveGateHeaderProps {
  savedGate: SavedGate;
}

export function ActiveGateHeader({
  savedGate,
}: ActiveGateHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  // A user who has lost the entitlement can still reach every saved gate.
  const canSwitch = useSavedGates().length > 1 || isPro;
  const {width} = useWindowDimensions();
  const hasChevron = !canSwitch || width >= MIN_TWO_ICON_WIDTH_DP;
  const caption = formatSavedGateCaption(t, savedGate);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${formatGateLabel(t, savedGate)}, ${caption}, ${t('gates.detailsTitle')}`}
        onPress={() =>
          navigation.navigate('GateDetails', {savedGateId: savedGate.id})
        }
        style={[styles.row, styles.summary]}>
        <GateSummary gate={savedGate} caption={caption} />
        {hasChevron && (
          <Icon name="chevronForward" size={20} color="textSecondary" />
        )}
      </Touchable>
      {canSwitch && (
        <View style={styles.switcher}>
          <IconButton
            icon="switch"
            accessibilityLabel={t('gates.switchGate')}
            onPress={() => navigation.navigate('SavedGates')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  summary: {flex: 1, borderRadius: radii.lg},
  switcher: {borderRadius: radii.pill, backgroundColor: colors.header},
});
