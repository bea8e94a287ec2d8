import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ColorSchemeProvider';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { COLUMN_CLASSES } from './ScrollContent';

/** The left control is Back, or the menu on a tab, unless `leftAction` is given. */
export function Header({
  title,
  hasMenu = false,
  leftAction,
  rightAction,
  children,
}) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const defaultAction = hasMenu ? (
    <IconButton icon="menu" label="Open menu" onPress={navigation.openDrawer} />
  ) : (
    <IconButton icon="arrowLeft" label="Go back" onPress={navigation.goBack} />
  );

  return (
    <View style={[tw`border-b border-border bg-card`, { paddingTop: top }]}>
      <View style={tw`min-h-13 flex-row items-center px-1.5`}>
        <View style={tw`min-w-11 flex-1 flex-row`}>
          {leftAction ?? defaultAction}
        </View>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={tw`shrink`}
        >
          {title}
        </Text>
        <View style={tw`min-w-11 flex-1 flex-row justify-end`}>
          {rightAction}
        </View>
      </View>
      {children && <View style={tw.style(COLUMN_CLASSES)}>{children}</View>}
    </View>
  );
}
