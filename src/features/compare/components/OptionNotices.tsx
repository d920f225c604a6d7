import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { WeatherFailureRow } from '../../../shared/components/WeatherFailureRow';
import { spacing } from '../../../shared/theme';
import type { ComparedRoute } from '../hooks/useComparedRoutes';

interface OptionNoticesProps {
  options: ComparedRoute[];
}

/** What limits the comparison: a single route, or weather that failed to load. */
export function OptionNotices({ options }: OptionNoticesProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.notices}>
      {options.length === 1 && (
        <NoticeLine
          icon="information-outline"
          text={t('compare.onlyOneRoute')}
        />
      )}
      <WeatherFailureRow
        summaries={options.map(({ forecast }) => forecast.summary)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
