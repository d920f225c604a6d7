import { compact } from 'es-toolkit';
import {
  FlexWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
} from 'react-native-android-widget';
import { colors, levelColors, radii, spacing } from '../../../../shared/theme';
import type { WidgetEntry } from '../../SurfaceSnapshot';
import { SURFACE_ICONS } from '../surfaceGlyphs';
import type { WidgetContent } from './selectWidgetContent';
import { LevelChip, WidgetIcon, WidgetStrip, WidgetText } from './widgetParts';

/** In dp. A narrower widget shows the short headline and no level chip. */
const MIN_WIDE_WIDTH = 250;
/** In dp, excluding the notice. A lower widget omits that part. */
const MIN_STRIP_HEIGHT = 136;
const MIN_SUBTITLE_HEIGHT = 124;
const MIN_MESSAGE_ICON_HEIGHT = 150;
const NOTICE_LINE_HEIGHT = 16;
const MAX_FOOTER_LINE_COUNT = 2;
const MAX_MESSAGE_LINE_COUNT = 4;

interface WidgetSize {
  width: number;
  height: number;
}

interface ForecastProps extends WidgetSize {
  name: string;
  entry: WidgetEntry;
}

interface MessageProps extends WidgetSize {
  /** The route whose forecast has expired, if any. */
  name: string | undefined;
  text: string;
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  fill: { width: 'match_parent', height: 'match_parent' },
  /** Takes the height that its siblings leave, and clips what does not fit. */
  body: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    justifyContent: 'space-between',
  },
  row: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: spacing.sm,
  },
  rowRemainder: { width: 0, flex: 1 },
  footer: { width: 'match_parent', paddingTop: spacing.sm },
  message: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'center',
    flexGap: spacing.xs,
  },
} satisfies Record<string, FlexWidgetStyle>;

function joinTexts(texts: (string | null | undefined)[], separator: string) {
  return compact(texts).join(separator);
}

function Forecast({ name, entry, width, height }: ForecastProps) {
  const isWide = width >= MIN_WIDE_WIDTH;
  const noticeLineCount = entry.noticeText === null ? 0 : isWide ? 1 : 2;
  const usableHeight = height - noticeLineCount * NOTICE_LINE_HEIGHT;
  const levelColor = levelColors[entry.level];
  const subtitle = isWide
    ? joinTexts([entry.departureText, entry.temperatureText], ' · ')
    : entry.departureText;

  const header = (
    <FlexWidget key="header" style={styles.row}>
      <FlexWidget style={styles.rowRemainder}>
        <WidgetText text={name} variant="bodyStrong" />
        {usableHeight >= MIN_SUBTITLE_HEIGHT && (
          <WidgetText
            text={subtitle}
            variant="footnote"
            color={colors.textSecondary}
          />
        )}
      </FlexWidget>
      {isWide && <LevelChip entry={entry} />}
    </FlexWidget>
  );
  const hazard = (
    <FlexWidget key="hazard" style={styles.row}>
      <WidgetIcon
        name={SURFACE_ICONS[entry.icon]}
        size="lg"
        color={levelColor.solid}
      />
      <FlexWidget style={styles.rowRemainder}>
        <WidgetText
          text={isWide ? entry.headline : entry.shortHeadline}
          variant="captionStrong"
        />
        {!isWide && (
          <WidgetText
            text={entry.levelText}
            variant="label"
            color={levelColor.text}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
  const strip = usableHeight >= MIN_STRIP_HEIGHT && (
    <WidgetStrip key="strip" strip={entry.strip} />
  );

  // The footer is outside the body, so no size or font scale can clip it.
  return (
    <FlexWidget style={styles.fill}>
      <FlexWidget style={styles.body}>
        {compact([header, hazard, strip])}
      </FlexWidget>
      <FlexWidget style={styles.footer}>
        {entry.noticeText !== null && (
          <WidgetText
            text={entry.noticeText}
            variant="footnote"
            color={levelColors.advisory.text}
            maxLines={MAX_FOOTER_LINE_COUNT}
          />
        )}
        <WidgetText
          text={entry.updatedText}
          variant="footnote"
          color={colors.textSecondary}
          maxLines={MAX_FOOTER_LINE_COUNT}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function Message({ name, text, height }: MessageProps) {
  return (
    <FlexWidget style={styles.message}>
      {height >= MIN_MESSAGE_ICON_HEIGHT && (
        <WidgetIcon
          name={name === undefined ? 'map-marker-path' : 'update'}
          size="xl"
          color={colors.accent}
        />
      )}
      {name !== undefined && <WidgetText text={name} variant="bodyStrong" />}
      <WidgetText
        text={text}
        variant="caption"
        color={colors.textSecondary}
        maxLines={MAX_MESSAGE_LINE_COUNT}
      />
    </FlexWidget>
  );
}

/** The widget is a bitmap, so this is all that a screen reader gets. */
function describeContent(content: WidgetContent): string {
  if (content.kind === 'message') {
    return joinTexts([content.route?.name, content.text], '. ');
  }
  const { route, entry } = content;
  return joinTexts(
    [
      route.name,
      entry.departureText,
      entry.levelText,
      entry.headline,
      entry.temperatureText,
      entry.noticeText,
      entry.updatedText,
    ],
    '. ',
  );
}

export function RouteWidget({
  content,
  ...size
}: WidgetSize & { content: WidgetContent }) {
  const click: ClickActionProps = content.route
    ? { clickAction: 'OPEN_URI', clickActionData: { uri: content.route.url } }
    : { clickAction: 'OPEN_APP' };
  const paddingHorizontal =
    size.width >= MIN_WIDE_WIDTH ? spacing.lg : spacing.md;
  return (
    <FlexWidget
      {...click}
      accessibilityLabel={describeContent(content)}
      style={{ ...styles.card, paddingHorizontal }}
    >
      {content.kind === 'forecast' ? (
        <Forecast name={content.route.name} entry={content.entry} {...size} />
      ) : (
        <Message name={content.route?.name} text={content.text} {...size} />
      )}
    </FlexWidget>
  );
}
