import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { EnterView } from '../display/EnterView';
import { Text } from '../display/Text';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

export function DialogFrame({ title, onClose, children }) {
  const { tw } = useTheme();
  return (
    <Overlay onClose={onClose}>
      <View style={tw`flex-1 items-center justify-center px-6 py-16`}>
        <Backdrop onPress={onClose} />
        <EnterView
          role="alertdialog"
          aria-modal
          aria-label={title}
          offsetY={12}
          style={tw`w-full max-w-96 shrink rounded-3xl bg-card`}
        >
          <ScrollView contentContainerStyle={tw`gap-2.5 p-5`}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </EnterView>
      </View>
    </Overlay>
  );
}
