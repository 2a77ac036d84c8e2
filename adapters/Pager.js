import { Children } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export default function Pager({ initialIndex = 0, onIndexChange, style, children }) {
  return (
    <PagerView
      style={style}
      initialPage={initialIndex}
      onPageSelected={({ nativeEvent }) => onIndexChange?.(nativeEvent.position)}
    >
      {Children.map(children, (child) => (
        <View collapsable={false}>{child}</View>
      ))}
    </PagerView>
  );
}
