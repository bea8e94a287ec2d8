import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ColorSchemeProvider';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Overlay } from './Overlay';

/** A black screen with a translucent header. `background` fills all of it. */
export function FullScreenOverlay({
  title,
  background,
  rightAction,
  onClose,
  children,
}) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          tw`flex-1 justify-between bg-ink`,
          { paddingBottom: insets.bottom },
        ]}
      >
        <StatusBar barStyle="light-content" />
        {background}
        <View
          style={[
            tw`flex-row items-center bg-scrim px-1.5 pb-1`,
            { paddingTop: insets.top + 4 },
          ]}
        >
          <IconButton
            icon="close"
            label="Close"
            color="onFill"
            onPress={onClose}
          />
          <Text
            role="heading"
            variant="title"
            color="onFill"
            maxFontSizeMultiplier={1.3}
            style={tw`flex-1 text-center`}
          >
            {title}
          </Text>
          <View style={tw`w-11`}>{rightAction}</View>
        </View>
        {children}
      </View>
    </Overlay>
  );
}
