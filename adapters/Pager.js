import { Children } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export default function Pager({ onIndexChange, style, children }) {
  return (
    <PagerView
      style={style}
      onPageSelected={({ nativeEvent }) => onIndexChange?.(nativeEvent.position)}
    >
      {Children.map(children, (child) => (
        <View collapsable={false}>{child}</View>
      ))}
    </PagerView>
  );
}
