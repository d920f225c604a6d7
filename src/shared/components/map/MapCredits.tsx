import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, surfaces } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface MapCreditsProps {
  /** The credit of the weather data on the map. Defaults to the forecast's. */
  weatherCredit?: string;
}

/** The attribution that the data licences require beside a map. It opens the full credits. */
export const MapCredits = memo(({ weatherCredit }: MapCreditsProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = [
    weatherCredit ?? t('common.credits.forecast'),
    t('common.credits.map'),
  ].join('\n');
  return (
    <Touchable
      role="link"
      label={text}
      onPress={() => navigation.navigate('Credits')}
      style={styles.credits}
    >
      <AppText
        variant="footnote"
        color={colors.textSecondary}
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  credits: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
  },
  text: { ...surfaces.mapBackdrop, alignSelf: 'flex-start' },
});
