import { LOGO_LEAF_PATH, LOGO_TRAIL_PATH } from '@wendwell/functions/domain/logoPaths';
import { FlexWidget, ImageWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { radii, spacing } from '../../common/theme/theme';
import { PIN_IMAGES } from '../map/mapSources';

// These components are called as plain functions to build RemoteViews: no hooks, no fragments.

export default function AndroidPlaceWidget({ content, colors, isWide }) {
  const { heading, title, subtitle, detail, url } = content;
  const rootProps = {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: url },
    accessibilityLabel: [heading, title, subtitle, detail].filter(Boolean).join(', '),
  };
  const rootStyle = { ...styles.widget, backgroundColor: colors.surface };

  if (isWide) {
    return (
      <FlexWidget {...rootProps} style={{ ...rootStyle, ...styles.row }}>
        <Badge content={content} colors={colors} size={60} />
        <Texts content={content} colors={colors} titleLineCount={1} style={styles.wideTexts} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget {...rootProps} style={{ ...rootStyle, ...styles.small }}>
      <FlexWidget style={{ ...styles.row, ...styles.smallHeader }}>
        <Badge content={content} colors={colors} size={40} />
        <TextWidget text={detail} style={{ ...styles.title, color: colors.text }} />
      </FlexWidget>
      <Texts content={content} colors={colors} titleLineCount={2} />
    </FlexWidget>
  );
}

function Badge({ content, colors, size }) {
  const pinImage = PIN_IMAGES[`pin-${content.category}`];
  if (pinImage) return <ImageWidget image={pinImage} imageWidth={size} imageHeight={size} />;

  const logo = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <path d="${LOGO_LEAF_PATH}" fill="${colors.accent}"/><path d="${LOGO_TRAIL_PATH}" fill="${colors.surface}"/>
  </svg>`;
  return <SvgWidget svg={logo} style={{ width: size, height: size }} />;
}

function Texts({ content, colors, titleLineCount, style }) {
  return (
    <FlexWidget style={style}>
      <TextWidget
        text={content.heading}
        maxLines={1}
        style={{ ...styles.heading, color: colors.accent }}
      />
      <TextWidget
        text={content.title}
        maxLines={titleLineCount}
        truncate="END"
        style={{ ...styles.title, color: colors.text }}
      />
      <TextWidget
        text={content.subtitle}
        maxLines={1}
        truncate="END"
        style={{ ...styles.subtitle, color: colors.textSecondary }}
      />
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  small: { justifyContent: 'space-between', paddingVertical: 14 },
  smallHeader: { width: 'match_parent', justifyContent: 'space-between' },
  wideTexts: { flex: 1, marginLeft: spacing.md },
  heading: { fontSize: 12, fontWeight: '600' },
  title: { fontSize: 16, fontWeight: '700' },
  subtitle: { fontSize: 13 },
};
