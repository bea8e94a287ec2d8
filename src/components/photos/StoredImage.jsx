import { useMemo, useState } from 'react';
import { Image, View } from 'react-native';
import { Icon, Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useServices } from '../../context/ServicesProvider';
import { resolveDataPath } from '../../workflows/storage/dataFiles';

/** Shows a file from app storage under `children`, or a placeholder if it is missing. */
export function StoredImage({ filePath, label, style, children }) {
  const { tw } = useTheme();
  const services = useServices();
  const [missingPath, setMissingPath] = useState(null);
  const source = useMemo(
    () => ({
      uri: services.fileSystem.getFileUri(resolveDataPath(services, filePath)),
    }),
    [services, filePath],
  );

  if (missingPath === filePath) {
    return (
      <View
        style={[style, tw`items-center justify-center gap-1 bg-neutralTint`]}
      >
        <Icon name="imageOff" color="neutral" />
        <Text variant="caption" color="neutral" style={tw`text-center`}>
          File missing
        </Text>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Image
        source={source}
        resizeMode="contain"
        onError={() => setMissingPath(filePath)}
        style={tw`h-full w-full`}
      />
      {children}
    </View>
  );
}
