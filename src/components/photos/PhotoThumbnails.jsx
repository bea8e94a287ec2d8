import { View } from 'react-native';
import { Touchable } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { fitImageSize } from '../../domain/arrows';
import { AnnotatedPhoto } from './AnnotatedPhoto';

const THUMBNAIL_BOUNDS = { width: 160, height: 120 };

export function PhotoThumbnails({ photos, onSelect }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-2`}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Open photo ${index + 1}`}
          onPress={() => onSelect(photo)}
          style={tw`overflow-hidden rounded-xl`}
        >
          <AnnotatedPhoto
            photo={photo}
            size={fitImageSize(photo, THUMBNAIL_BOUNDS)}
          />
        </Touchable>
      ))}
    </View>
  );
}
