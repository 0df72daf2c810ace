import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useServices} from '../../contexts/ServicesContext';
import type {StoreProduct} from '../../types/billing';
import {colors} from '../../utils/theme';
import {getMaxFontScale} from '../../utils/typography';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';

const PRICE_HEIGHT_DP = 44;

export function StorePrice(): ReactElement {
  const {t} = useTranslation();
  const {billing} = useServices();
  const [product, setProduct] = useState<StoreProduct | 'loading' | 'failed'>(
    'loading',
  );

  const loadProduct = useCallback(() => {
    setProduct('loading');
    billing.getProduct().then(setProduct, () => setProduct('failed'));
  }, [billing]);
  useEffect(loadProduct, [loadProduct]);

  if (product === 'loading') {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        style={styles.indicator}
      />
    );
  }
  if (product === 'failed') {
    return (
      <>
        <AppText role="alert" color="error" isCentered>
          {t('paid.priceUnavailable')}
        </AppText>
        <AppButton
          variant="link"
          icon="refresh"
          label={t('common.retry')}
          onPress={loadProduct}
        />
      </>
    );
  }
  // The system font has every currency's sign and digits. Sora lacks ₺ and ₹.
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale('headline')}
      style={styles.price}>
      {product.displayPrice}
    </Text>
  );
}

const styles = StyleSheet.create({
  indicator: {height: PRICE_HEIGHT_DP},
  price: {
    color: colors.gold,
    fontSize: 32,
    fontWeight: 'bold',
    lineHeight: PRICE_HEIGHT_DP,
    textAlign: 'center',
  },
});
