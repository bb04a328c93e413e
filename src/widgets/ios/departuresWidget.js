import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { WIDGET_NAME } from '../../config/widgets.js';

/**
 * Props: an entry's content from buildWidgetTimeline, plus `backgrounds`. Babel turns this function
 * into a string that runs in the widget's process, so it can use only its arguments and @expo/ui.
 */
const DeparturesLayout = (props, environment) => {
  'widget';
  // The gallery renders the widget with no props until the app has published.
  const notice = props.columns
    ? props.notice
    : { title: 'Catch 312', message: 'Open the app to see your favorites here.' };
  const primary = foregroundStyle({ type: 'hierarchical', style: 'primary' });
  const secondary = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
  const fillWidth = frame({ maxWidth: 1000, alignment: 'leading' });
  // A tinted home screen draws a fill and its text in one color.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';

  const renderLine = (text, size, weight, color) => (
    <Text
      modifiers={[
        font({ size, weight }),
        monospacedDigit(),
        color,
        lineLimit(1),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  const renderBadge = (badge) => (
    <Text
      modifiers={[
        font({ size: 10, weight: 'bold' }),
        isTinted ? primary : foregroundStyle(badge.textColor),
        padding({ horizontal: 5, vertical: 2 }),
        fixedSize(),
        background(
          isTinted ? '#FFFFFF33' : badge.color,
          shapes.roundedRectangle({ cornerRadius: badge.cornerRadius }),
        ),
      ]}
    >
      {badge.text}
    </Text>
  );

  const renderRow = (row) => (
    <VStack
      key={row.badge.text + row.headsign}
      alignment="leading"
      spacing={1}
      modifiers={[accessibilityElement('combine')]}
    >
      <HStack spacing={4}>
        {renderBadge(row.badge)}
        {renderLine(row.headsign, 12, 'medium', primary)}
      </HStack>
      <HStack spacing={6} alignment="firstTextBaseline">
        {renderLine(row.times[0], 15, 'bold', primary)}
        {row.times.length > 1 && renderLine(row.times.slice(1).join('  '), 13, 'medium', secondary)}
      </HStack>
    </VStack>
  );

  const renderColumn = (column, index) => (
    <Link key={index} destination={column.url}>
      <VStack alignment="leading" spacing={4} modifiers={[fillWidth]}>
        {renderLine(column.stopName, 14, 'bold', primary)}
        {column.rows.map(renderRow)}
        {column.rows.length === 0 && (
          <Text modifiers={[font({ size: 13 }), secondary]}>{column.emptyText}</Text>
        )}
      </VStack>
    </Link>
  );

  const modifiers = [
    fillWidth,
    containerBackground(
      props.backgrounds?.[environment.colorScheme ?? 'light'] ?? 'clear',
      'widget',
    ),
    widgetURL(props.url ?? 'catch312://favorites'),
    // iOS 16 adds no content margins.
    padding({ all: environment.widgetContentMargins ? 0 : 14 }),
  ];

  if (notice) {
    return (
      <VStack alignment="leading" spacing={4} modifiers={modifiers}>
        <Text modifiers={[font({ size: 15, weight: 'bold' }), primary]}>{notice.title}</Text>
        <Text modifiers={[font({ size: 13 }), secondary]}>{notice.message}</Text>
      </VStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={0} modifiers={modifiers}>
      <HStack alignment="top" spacing={16}>
        {props.columns
          .slice(0, environment.widgetFamily === 'systemSmall' ? 1 : 2)
          .map(renderColumn)}
      </HStack>
      <Spacer minLength={2} />
      {renderLine(props.footer, 11, 'regular', secondary)}
    </VStack>
  );
};

export default createWidget(WIDGET_NAME, DeparturesLayout);
