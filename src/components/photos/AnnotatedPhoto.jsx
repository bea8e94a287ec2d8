import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ColorSchemeProvider';
import { buildArrowPath, getArrowStrokeWidth } from '../../domain/arrows';
import { formatCount } from '../../domain/text';
import { StoredImage } from './StoredImage';

/** `size` must have the photo's aspect ratio. */
export function AnnotatedPhoto({ photo, size }) {
  const { tw } = useTheme();
  return (
    <StoredImage
      filePath={photo.filePath}
      label={`Photo with ${formatCount(photo.arrows.length, 'arrow')}`}
      style={size}
    >
      <Svg
        {...size}
        viewBox={`0 0 ${photo.width} ${photo.height}`}
        style={tw`absolute`}
      >
        {photo.arrows.map((arrow, index) => (
          <Path
            key={index}
            d={buildArrowPath(arrow, photo)}
            fill="none"
            stroke={arrow.colour}
            strokeWidth={getArrowStrokeWidth(photo)}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </StoredImage>
  );
}
