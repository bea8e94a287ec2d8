import { View } from 'react-native';
import { Badge, ListCard, Section, Text } from '../../components';
import { StoredImage } from '../../components/photos/StoredImage';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDateTime } from '../../domain/dates';
import { formatCount, joinParts } from '../../domain/text';

export function SignatureList({ title, signatures }) {
  const { tw } = useTheme();
  return (
    <Section title={title}>
      <ListCard>
        {signatures.map(
          ({ id, signerName, signedAt, testCount, imagePath, isChanged }) => (
            <View
              key={id}
              style={tw`flex-row flex-wrap items-center gap-3 p-3.5`}
            >
              <View style={tw`grow basis-44 items-start gap-1`}>
                <Text variant="strong">Signed by {signerName}</Text>
                <Text variant="secondary">
                  {joinParts(
                    formatDateTime(signedAt),
                    formatCount(testCount, 'test'),
                  )}
                </Text>
                {Boolean(isChanged) && (
                  <Badge
                    icon="alert"
                    tone="warning"
                    label="Changed since signing"
                  />
                )}
              </View>
              <StoredImage
                filePath={imagePath}
                label={`Signature of ${signerName}`}
                style={tw`h-16 w-24 overflow-hidden rounded-lg border border-border bg-paper`}
              />
            </View>
          ),
        )}
      </ListCard>
    </Section>
  );
}
