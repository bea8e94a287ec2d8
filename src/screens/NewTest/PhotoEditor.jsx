import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Text, Touchable } from '../../components';
import { FullScreenOverlay } from '../../components/overlays/FullScreenOverlay';
import { PhotoStage } from '../../components/photos/PhotoStage';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useNotifications } from '../../context/NotificationProvider';
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard';
import { ARROW_COLORS } from '../../theme/tokens';
import { ArrowCanvas } from './ArrowCanvas';

const DELETE_CONFIRMATION = {
  title: 'Delete this photo?',
  message: 'It will be removed from the test.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function PhotoEditor({ photo, onSave, onDelete, onClose }) {
  const { tw } = useTheme();
  const { confirmAction } = useNotifications();
  const [arrows, setArrows] = useState(photo.arrows);
  const [colour, setColour] = useState(ARROW_COLORS.Red);

  async function requestClose() {
    if (
      arrows === photo.arrows ||
      (await confirmAction(DISCARD_CONFIRMATION))
    ) {
      onClose();
    }
  }

  async function requestDeletion() {
    if (await confirmAction(DELETE_CONFIRMATION)) {
      await onDelete(photo);
    }
  }

  return (
    <FullScreenOverlay
      title="Mark the fault"
      onClose={requestClose}
      rightAction={
        <IconButton
          icon="trash"
          label="Delete photo"
          color="onFill"
          onPress={requestDeletion}
        />
      }
    >
      <PhotoStage photo={photo}>
        {size => (
          <ArrowCanvas
            photo={{ ...photo, arrows }}
            size={size}
            colour={colour}
            onDraw={arrow => setArrows([...arrows, arrow])}
          />
        )}
      </PhotoStage>
      <View style={tw`w-full max-w-md gap-2 self-center px-4 py-3`}>
        <Text variant="secondary" color="onFill" style={tw`text-center`}>
          Drag towards the fault to draw an arrow
        </Text>
        <View
          role="radiogroup"
          aria-label="Arrow colour"
          style={tw`flex-row justify-center gap-2`}
        >
          {Object.entries(ARROW_COLORS).map(([name, value]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={value === colour}
              onPress={() => setColour(value)}
              style={tw.style(
                'h-11 w-11 rounded-full border-2 p-1',
                value === colour ? 'border-onFill' : 'border-ink',
              )}
            >
              <View
                style={[tw`flex-1 rounded-full`, { backgroundColor: value }]}
              />
            </Touchable>
          ))}
        </View>
        <View style={tw`flex-row gap-3`}>
          <Button
            variant="outline"
            icon="undo"
            label="Undo"
            disabled={arrows.length === 0}
            onPress={() => setArrows(arrows.slice(0, -1))}
          />
          <Button
            label="Save photo"
            onPress={() => onSave({ ...photo, arrows })}
            style={tw`flex-1`}
          />
        </View>
      </View>
    </FullScreenOverlay>
  );
}
