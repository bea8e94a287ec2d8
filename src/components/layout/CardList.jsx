import { FlatList, SectionList, View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { COLUMN_CLASSES } from './ScrollContent';
import { SectionLabel } from './Section';

const getItemId = item => item.id;

/** A virtualised list of `data`, or of `sections` with titles. Items need an `id`. */
export function CardList({ sections, ...props }) {
  const { tw } = useTheme();
  const renderSectionLabel = ({ section }) => (
    <View style={tw`bg-background py-0.5`}>
      <SectionLabel>{section.title}</SectionLabel>
    </View>
  );
  const listProps = {
    keyExtractor: getItemId,
    keyboardShouldPersistTaps: 'handled',
    initialNumToRender: 9,
    maxToRenderPerBatch: 5,
    windowSize: 5,
    contentContainerStyle: tw.style(COLUMN_CLASSES, 'grow px-4 py-3'),
    ...props,
  };
  return sections ? (
    <SectionList
      sections={sections}
      renderSectionHeader={renderSectionLabel}
      stickySectionHeadersEnabled={false}
      {...listProps}
    />
  ) : (
    <FlatList {...listProps} />
  );
}
