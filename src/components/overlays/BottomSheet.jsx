import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ColorSchemeProvider';
import { IconButton } from '../controls/IconButton';
import { EnterView } from '../display/EnterView';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { FieldScrollView } from '../layout/FieldScrollView';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { COLUMN_CLASSES } from '../layout/ScrollContent';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

/** Mount it to open it. With `hasOwnScroll`, `children` supply the scrolling list. */
export function BottomSheet({
  title,
  subtitle,
  icon,
  tone,
  footer,
  hasOwnScroll = false,
  onClose,
  children,
}) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoider
        bottomInset={insets.bottom}
        style={[tw`flex-1 justify-end`, { paddingTop: insets.top + 24 }]}
      >
        <Backdrop onPress={onClose} />
        <EnterView
          role="dialog"
          aria-modal
          aria-label={title}
          offsetY={48}
          style={[
            tw.style(COLUMN_CLASSES, 'shrink rounded-t-3xl bg-card'),
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={tw`flex-row items-center gap-3 pt-3.5 pr-1.5 pb-2 pl-4`}>
            {icon ? <IconTile icon={icon} tone={tone} /> : null}
            <View style={tw`flex-1 gap-0.5`}>
              <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </View>
            <IconButton
              icon="close"
              label="Close"
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          {hasOwnScroll ? (
            children
          ) : (
            <FieldScrollView contentContainerStyle={tw`gap-3 px-4 pt-1 pb-3`}>
              {children}
            </FieldScrollView>
          )}
          {footer && <View style={tw`gap-3 px-4 pt-1 pb-3`}>{footer}</View>}
        </EnterView>
      </KeyboardAvoider>
    </Overlay>
  );
}
