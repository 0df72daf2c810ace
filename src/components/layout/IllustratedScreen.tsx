import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import HillsImage from '../../assets/images/hills.svg';
import MosqueImage from '../../assets/images/mosque.svg';
import {useMirrorStyle} from '../../hooks/useMirrorStyle';
import {colors, radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

/** How far the first card overlaps the header. */
const OVERLAP_DP = 44;

/** The header is context, so large text must not push the first card off screen. */
export const MAX_HEADER_FONT_SCALE = 1.2;

interface IllustratedScreenProps {
  pillLabel: string;
  /** The line under the pill. */
  caption: ReactNode;
  children: ReactNode;
}

/** A tab with the green header, whose first card overlaps it. */
export function IllustratedScreen({
  pillLabel,
  caption,
  children,
}: IllustratedScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const mirrorStyle = useMirrorStyle();
  const scrollViewRef = useRef<ScrollView>(null);

  // On a small screen, a return to the tab must show its first card.
  useFocusEffect(
    useCallback(() => {
      scrollViewRef.current?.scrollTo({y: 0, animated: false});
    }, []),
  );

  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}>
        <View style={styles.header}>
          <View aria-hidden style={[styles.hills, mirrorStyle]}>
            <HillsImage width="100%" height="100%" />
          </View>
          <View style={styles.headerTexts}>
            <View style={styles.pill}>
              <Icon name="pin" size={18} />
              <AppText
                role="heading"
                variant="bodyStrong"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.pillLabel}>
                {pillLabel}
              </AppText>
            </View>
            <View style={styles.caption}>{caption}</View>
          </View>
          <View aria-hidden style={[styles.mosque, mirrorStyle]}>
            <MosqueImage
              width="100%"
              height="100%"
              preserveAspectRatio="xMaxYMax meet"
            />
          </View>
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.header},
  scrollView: {backgroundColor: colors.background},
  scrollContent: {flexGrow: 1},
  header: {
    flexDirection: 'row',
    paddingStart: spacing.md,
    paddingBottom: OVERLAP_DP,
    backgroundColor: colors.header,
  },
  hills: {position: 'absolute', start: 0, end: 0, bottom: 0, height: 80},
  headerTexts: {
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  pillLabel: {flexShrink: 1},
  caption: {paddingStart: spacing.md, paddingTop: spacing.xs},
  mosque: {
    flex: 1,
    minWidth: 80,
    height: 76,
    alignSelf: 'flex-end',
    marginEnd: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    marginTop: -OVERLAP_DP,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
