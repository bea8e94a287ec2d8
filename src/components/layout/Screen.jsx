import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ColorSchemeProvider';
import { KeyboardAvoider } from './KeyboardAvoider';
import { COLUMN_CLASSES } from './ScrollContent';

/** A header, a body, and a `footer` row that stays above the keyboard. */
export function Screen({ header, footer, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoider bottomInset={bottomInset} style={tw`flex-1 bg-background`}>
      {header ?? <View style={{ height: insets.top }} />}
      <View style={tw`flex-1`}>{children}</View>
      <View
        style={[
          footer && tw`border-t border-border bg-card`,
          { paddingBottom: bottomInset },
        ]}
      >
        {footer && (
          <View style={tw.style(COLUMN_CLASSES, 'flex-row gap-3 px-4 py-3')}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoider>
  );
}
