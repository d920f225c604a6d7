import type { ForecastSummary } from '../../domain/forecast/routeForecast';
import { joinDetails } from '../format/createFormatter';
import { listSummaryNotices } from '../format/summaryTexts';
import { useFormatter } from '../hooks/useFormatter';
import { NoticeLine } from './NoticeLine';

interface SummaryNoticesProps {
  summary: ForecastSummary;
}

/** "Incomplete forecast · Alerts not checked", or nothing when no data is missing. */
export function SummaryNotices({ summary }: SummaryNoticesProps) {
  const text = joinDetails(...listSummaryNotices(useFormatter(), summary));
  return text === '' ? null : <NoticeLine text={text} />;
}
