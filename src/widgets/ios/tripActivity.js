import { HStack, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  opacity,
  padding,
  shapes,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';

/**
 * Props: the result of getLockScreenContent. Babel turns this function into a string that runs in
 * the widget's process, so it can use only its arguments and @expo/ui.
 */
const TripLayout = (props, environment) => {
  'widget';
  const { badge } = props;
  const emphasis = opacity(environment.isStale ? 0.6 : 1);

  const renderLine = (text, textStyle, weight, style = 'primary') => (
    <Text
      modifiers={[
        font({ textStyle, weight }),
        monospacedDigit(),
        foregroundStyle({ type: 'hierarchical', style }),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  // expo-widgets applies a Text's modifiers twice, so the padding is on a wrapper.
  const routeBadge = (
    <HStack
      modifiers={[
        padding({ horizontal: 6, vertical: 3 }),
        background(badge.color, shapes.roundedRectangle({ cornerRadius: badge.cornerRadius })),
      ]}
    >
      <Text
        modifiers={[
          font({ size: 12, weight: 'bold' }),
          foregroundStyle(badge.textColor),
          lineLimit(1),
          minimumScaleFactor(0.5),
          accessibilityLabel(props.routeText),
        ]}
      >
        {badge.text}
      </Text>
    </HStack>
  );

  const headline = (
    <VStack alignment="leading" spacing={2} modifiers={[emphasis]}>
      {renderLine(props.title, 'title3', 'bold')}
      {renderLine(props.subtitle, 'subheadline', 'regular', 'secondary')}
    </VStack>
  );

  const arrival = (
    <VStack alignment="trailing" spacing={2}>
      {renderLine(props.arrivalTime, 'title3', 'bold')}
      {renderLine(
        environment.isStale ? props.staleText : props.statusText,
        'caption',
        'medium',
        'secondary',
      )}
    </VStack>
  );

  const progressBar = (
    <ProgressView
      value={props.fractionDone}
      modifiers={[tint(badge.color), emphasis, accessibilityHidden(true)]}
    />
  );

  return {
    banner: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ all: 16 })]}>
        <HStack spacing={8}>
          {routeBadge}
          {renderLine(props.routeText, 'footnote', 'medium', 'secondary')}
        </HStack>
        <HStack spacing={8}>
          {headline}
          <Spacer />
          {arrival}
        </HStack>
        {progressBar}
      </VStack>
    ),
    compactLeading: routeBadge,
    compactTrailing: renderLine(
      environment.isStale ? 'Open' : props.compactText,
      'footnote',
      'semibold',
    ),
    minimal: routeBadge,
    expandedLeading: routeBadge,
    expandedTrailing: arrival,
    expandedBottom: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        {headline}
        {progressBar}
      </VStack>
    ),
  };
};

export default createLiveActivity('Trip', TripLayout);
