import { Divider, HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  shapes,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { WIDGET_NAME } from '../../config/widgets.js';

/**
 * Props: an entry's content from buildWidgetTimeline, plus the adapter's `palettes`. Babel turns this
 * function into a string that runs in the widget's process, so it can use only its arguments and @expo/ui.
 */
const DeparturesLayout = (props, environment) => {
  'widget';
  const fillWidth = frame({ maxWidth: 1000, alignment: 'leading' });
  const fillSpace = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' });
  const sideMargins = padding({ horizontal: 14 });

  // The gallery renders the widget with no props until the app has published.
  if (!props.palettes) {
    return (
      <VStack modifiers={[sideMargins, containerBackground('clear', 'widget')]}>
        <Text>Open the app to see your favorites here.</Text>
      </VStack>
    );
  }

  const palette = props.palettes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  // A tinted home screen draws a fill and its text in one color.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const getFill = (color) => (isTinted ? '#FFFFFF33' : color);

  const renderText = (text, { size, weight = 'medium', color, lines = 1 }) => (
    <Text
      modifiers={[
        font({ size, weight, design: 'rounded' }),
        monospacedDigit(),
        foregroundStyle(color ?? palette.text),
        lineLimit(lines),
        minimumScaleFactor(0.75),
      ]}
    >
      {text}
    </Text>
  );

  // expo-widgets applies a Text's modifiers twice, so fills and outlines are on wrappers.
  const renderBadge = (badge, fontSize, size) => (
    <HStack
      modifiers={[
        frame(size),
        background(
          getFill(badge.color),
          shapes.roundedRectangle({ cornerRadius: badge.cornerRadius }),
        ),
      ]}
    >
      {renderText(badge.text, { size: fontSize, weight: 'bold', color: badge.textColor })}
    </HStack>
  );

  // Outlined, because a filled chip means a live time on the app's boards.
  const renderTime = (time, isNext, size) => (
    <HStack
      modifiers={[
        frame(size),
        strokeBorder({
          content: isNext ? palette.outline : palette.divider,
          style: { lineWidth: 1 },
          shape: 'roundedRectangle',
          cornerRadius: 8,
        }),
      ]}
    >
      {renderText(time, {
        size: 14,
        weight: isNext ? 'bold' : 'medium',
        color: isNext ? palette.text : palette.secondaryText,
      })}
    </HStack>
  );

  const renderTimes = (times, size) => (
    <HStack spacing={4}>{times.map((time, index) => renderTime(time, index === 0, size))}</HStack>
  );

  const renderMessage = (title, message) => (
    <VStack alignment="leading" spacing={2} modifiers={[fillSpace]}>
      {Boolean(title) && renderText(title, { size: 14, weight: 'semibold' })}
      {renderText(message, { size: 12, color: palette.secondaryText, lines: 3 })}
    </VStack>
  );

  const renderSmallRow = (row) => (
    <VStack
      alignment="leading"
      spacing={3}
      modifiers={[fillSpace, accessibilityElement('combine')]}
    >
      <HStack spacing={5}>
        {renderBadge(row.badge, 10, { width: 32, height: 15 })}
        {renderText(row.headsign, { size: 12, weight: 'semibold' })}
      </HStack>
      {renderTimes(row.times.slice(0, 2), { width: 56, height: 22 })}
    </VStack>
  );

  const renderMediumRow = (row, stop) => (
    <HStack spacing={8} modifiers={[fillSpace, accessibilityElement('combine')]}>
      {renderBadge(row.badge, 12, { width: 38, height: 24 })}
      <VStack alignment="leading" spacing={0} modifiers={[fillWidth]}>
        {renderText(row.headsign, { size: 14, weight: 'semibold' })}
        {renderText(stop.stopName, { size: 11, color: palette.secondaryText })}
      </VStack>
      {renderTimes(row.times, { width: 46, height: 28 })}
    </HStack>
  );

  const renderSmall = (stop) => (
    <VStack alignment="leading" spacing={0} modifiers={[padding({ top: 2, bottom: 4 })]}>
      {stop.rows.length > 0 ? stop.rows.map(renderSmallRow) : renderMessage('', stop.emptyText)}
      {renderText(props.ageText, { size: 10, color: palette.secondaryText })}
    </VStack>
  );

  const renderMedium = (stops) =>
    stops
      .flatMap((stop) =>
        (stop.rows.length > 0
          ? stop.rows.map((row) => renderMediumRow(row, stop))
          : [renderMessage(stop.stopName, stop.emptyText)]
        ).map((row, index) => (
          <Link key={stop.url + index} destination={stop.url}>
            {row}
          </Link>
        )),
      )
      .flatMap((link, index) => (index === 0 ? [link] : [<Divider key={index} />, link]));

  const renderBody = () => {
    if (props.notice) return renderMessage(props.notice.title, props.notice.message);
    return isSmall ? renderSmall(props.firstStop) : renderMedium(props.stops);
  };

  const title = isSmall && !props.notice ? props.firstStop.stopName : props.title;
  return (
    <VStack
      spacing={0}
      modifiers={[containerBackground(palette.surface, 'widget'), widgetURL(props.url)]}
    >
      <HStack
        modifiers={[
          sideMargins,
          padding({ top: 9, bottom: 6 }),
          background(getFill(palette.header)),
        ]}
      >
        {renderText(title, { size: 13, weight: 'bold', color: palette.onHeader })}
        <Spacer minLength={0} />
        {!isSmall &&
          !props.notice &&
          renderText(props.ageText, { size: 11, color: palette.onHeader })}
      </HStack>
      <VStack spacing={0} modifiers={[sideMargins, padding({ bottom: 4 }), fillSpace]}>
        {renderBody()}
      </VStack>
    </VStack>
  );
};

export default createWidget(WIDGET_NAME, DeparturesLayout);
