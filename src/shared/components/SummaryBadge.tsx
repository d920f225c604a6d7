import type { ForecastSummary } from '../../domain/forecast/routeForecast';
import { getSummaryLevelText } from '../format/summaryTexts';
import { useFormatter } from '../hooks/useFormatter';
import { LevelBadge } from './LevelBadge';

interface SummaryBadgeProps {
  summary: ForecastSummary;
}

/** Show `SummaryNotices` with it: the badge alone does not tell what is missing. */
export function SummaryBadge({ summary }: SummaryBadgeProps) {
  const format = useFormatter();
  return (
    <LevelBadge
      level={summary.displayLevel}
      text={getSummaryLevelText(format, summary)}
    />
  );
}
