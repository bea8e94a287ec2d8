import { View } from 'react-native';
import { Icon, Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { joinParts } from '../../domain/text';
import { useSite } from '../../hooks/useSite';

export function SiteCaption({ siteId }) {
  const { tw } = useTheme();
  const site = useSite(siteId);
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <Icon name="mapPin" size={16} color="textSecondary" />
      <Text variant="secondary" numberOfLines={2} style={tw`flex-1`}>
        {joinParts(site?.customerName, site?.name)}
      </Text>
    </View>
  );
}
