import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { NoticeLine } from '../../../../shared/components/NoticeLine';
import { Skeleton } from '../../../../shared/components/Skeleton';
import { StatusMessage } from '../../../../shared/components/StatusMessage';
import { colors, sizes, spacing } from '../../../../shared/theme';
import {
  MAX_QUERY_LENGTH,
  type SearchStatus,
} from '../../hooks/usePlaceSearch';

const SKELETON_WIDTHS = ['55%', '40%', '65%'] as const;
const PROBLEM_ICONS = {
  tooLong: 'text-long',
  noResults: 'map-search-outline',
  failed: 'cloud-off-outline',
} as const;

interface SearchFeedbackProps {
  status: SearchStatus;
  onRetry(): void;
}

/** What a search shows below its suggestions, or in place of them. */
export function SearchFeedback({ status, onRetry }: SearchFeedbackProps) {
  const { t } = useTranslation();
  switch (status) {
    case 'found':
    case 'coordinates':
      return null;
    case 'tooShort':
      return (
        <View style={styles.hint}>
          <NoticeLine
            icon="magnify"
            color={colors.textSecondary}
            text={t('search.hint')}
          />
        </View>
      );
    case 'searching':
      return (
        <View accessible role="progressbar" aria-label={t('search.searching')}>
          {SKELETON_WIDTHS.map(width => (
            <View key={width} style={styles.row}>
              <Skeleton height={sizes.iconTile} width={sizes.iconTile} />
              <Skeleton height={spacing.lg} width={width} />
            </View>
          ))}
        </View>
      );
    default:
      return (
        <View role="alert" style={styles.problem}>
          <StatusMessage
            icon={PROBLEM_ICONS[status]}
            title={t(`search.${status}.title`)}
            message={t(`search.${status}.message`, { limit: MAX_QUERY_LENGTH })}
          >
            {status === 'failed' && (
              <Button
                variant="outlined"
                label={t('common.tryAgain')}
                onPress={onRetry}
              />
            )}
          </StatusMessage>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  hint: { paddingVertical: spacing.md },
  problem: { paddingTop: spacing.sm },
});
