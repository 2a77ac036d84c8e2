// The widget runtime provides the views and modifiers of @expo/ui/swift-ui as globals.
/* global AccessoryWidgetBackground, Circle, HStack, Spacer, VStack, ZStack */
/* global containerBackground, font, foregroundStyle, frame, lineLimit, minimumScaleFactor, opacity, widgetURL */
/* eslint react/jsx-no-undef: ['error', { allowGlobals: true }] */

/**
 * The layout of both widgets in every family. The 'widget' directive turns this function into a string
 * that the widget extension evaluates, so it can use nothing from module scope.
 */
export default function IosPlaceWidget(props, environment) {
  'widget';

  // The widget gallery, and a widget added before the first snapshot, pass no props.
  const content = props.content ?? {
    state: 'noData',
    color: 'green',
    heading: '',
    title: 'Wendwell',
    subtitle: '',
    detail: '',
    url: 'wendwell://explore',
  };
  const systemColors = {
    surface: 'clear',
    text: 'primary',
    textSecondary: 'secondary',
    accent: 'primary',
    onCategory: 'primary',
  };
  // The lock screen and a tinted home screen keep only the opacity of each colour.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const colors = (isFullColor && props.colorsByScheme?.[environment.colorScheme]) || systemColors;
  const symbolNames = {
    accommodation: 'bed.double.fill',
    restaurant: 'fork.knife',
    activity: 'figure.hiking',
    ngo: 'person.2.fill',
    other: 'sparkles',
    noData: 'leaf.fill',
    noLocation: 'location.fill',
  };
  const symbolName = symbolNames[content.category || content.state];

  const renderText = (text, size, weight, color, lineCount = 1) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  const renderBadge = (size) => (
    <ZStack modifiers={[frame({ width: size, height: size })]}>
      <Circle modifiers={[foregroundStyle(content.color), opacity(isFullColor ? 1 : 0.25)]} />
      <Image systemName={symbolName} size={size * 0.42} color={colors.onCategory} />
    </ZStack>
  );

  const renderTexts = (titleSize) => (
    <VStack alignment="leading" spacing={2}>
      {renderText(content.heading, 12, 'semibold', colors.accent)}
      {renderText(content.title, titleSize, 'bold', colors.text, 2)}
      {renderText(content.subtitle, 13, 'medium', colors.textSecondary)}
    </VStack>
  );

  const renderersByFamily = {
    systemSmall: () => (
      <VStack alignment="leading" spacing={0}>
        <HStack>
          {renderBadge(34)}
          <Spacer />
          {renderText(content.detail, 16, 'bold', colors.text)}
        </HStack>
        <Spacer />
        {renderTexts(16)}
      </VStack>
    ),
    systemMedium: () => (
      <HStack spacing={16}>
        {renderBadge(64)}
        <VStack alignment="leading" spacing={2}>
          {renderTexts(19)}
          {renderText(content.detail, 13, 'medium', colors.textSecondary)}
        </VStack>
        <Spacer />
      </HStack>
    ),
    accessoryRectangular: () => (
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={4}>
          <Image systemName={symbolName} size={11} />
          {renderText(content.heading, 12, 'semibold', 'secondary')}
          <Spacer />
        </HStack>
        {renderText(content.title, 15, 'bold', 'primary')}
        {renderText(content.detail || content.subtitle, 13, 'medium', 'secondary')}
      </VStack>
    ),
    accessoryCircular: () => (
      <ZStack>
        <AccessoryWidgetBackground />
        <VStack spacing={1}>
          <Image systemName={symbolName} size={17} />
          {content.detail !== '' && renderText(content.detail, 11, 'bold', 'primary')}
        </VStack>
      </ZStack>
    ),
  };

  return (
    <ZStack modifiers={[containerBackground(colors.surface, 'widget'), widgetURL(content.url)]}>
      {renderersByFamily[environment.widgetFamily]()}
    </ZStack>
  );
}
