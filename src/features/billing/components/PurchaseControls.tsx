import type { TFunction } from 'i18next';
import { type ComponentProps, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { colors, spacing } from '../../../shared/theme';
import type { PurchaseState } from '../../../store/billingStore';
import { useAppStore } from '../../../store/StoresProvider';

/** The result of the latest request to the store, when the user needs to know it. */
function getBannerProps(
  t: TFunction,
  { price, purchaseStatus, restoreResult }: PurchaseState,
): ComponentProps<typeof Banner> | null {
  if (restoreResult === 'nothingToRestore' || restoreResult === 'failed') {
    const text = t(`billing.restoreResult.${restoreResult}`);
    return { level: 'unknown', icon: 'information', text };
  }
  if (purchaseStatus === 'pending') {
    return { level: 'none', icon: 'timer-sand', text: t('billing.pending') };
  }
  if (purchaseStatus === 'failed') {
    const text = t('billing.purchaseFailed');
    return { level: 'danger', icon: 'alert-circle', text };
  }
  if (price.status === 'unavailable') {
    const text = t('billing.storeUnavailable');
    return { level: 'unknown', icon: 'store-off-outline', text };
  }
  return null;
}

function getMainButtonProps(
  t: TFunction,
  { price, purchaseStatus, isRestoring, purchasePro, loadPrice }: PurchaseState,
): ComponentProps<typeof Button> {
  if (price.status === 'ready') {
    const isBusy = purchaseStatus === 'purchasing';
    return {
      label: isBusy
        ? t('billing.purchasing')
        : t('billing.buy', { price: price.text }),
      // A declined approval sends no event, so a pending purchase can be repeated.
      variant: purchaseStatus === 'pending' ? 'outlined' : 'primary',
      isBusy,
      disabled: isRestoring,
      onPress: purchasePro,
    };
  }
  const isBusy = price.status === 'loading';
  return {
    label: t(isBusy ? 'billing.loadingPrice' : 'common.tryAgain'),
    variant: 'outlined',
    isBusy,
    onPress: loadPrice,
  };
}

export function PurchaseControls() {
  const { t } = useTranslation();
  const billing = useAppStore('billing', state => state);
  const bannerProps = getBannerProps(t, billing);
  const bannerText = bannerProps?.text;
  useEffect(() => {
    if (bannerText) {
      AccessibilityInfo.announceForAccessibility(bannerText);
    }
  }, [bannerText]);

  return (
    <View style={styles.controls}>
      {bannerProps ? (
        <Banner {...bannerProps} />
      ) : (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.terms}
        >
          {t('billing.oneTime')}
        </AppText>
      )}
      <Button {...getMainButtonProps(t, billing)} />
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('billing.restore')}
          isBusy={billing.isRestoring}
          disabled={billing.purchaseStatus === 'purchasing'}
          onPress={billing.restorePurchase}
        />
        <Button
          variant="quiet"
          label={t('common.notNow')}
          onPress={billing.closePurchaseSheet}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  terms: { textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
