import {
  Button,
  Card,
  CardList,
  EmptyState,
  Header,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  Text,
} from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useCommand } from '../../hooks/useCommand';
import { useDisclosure } from '../../hooks/useDisclosure';
import { listEndpoints } from '../../store/endpoints/lists';
import { ListItemSheet } from './ListItemSheet';
import { LIST_TYPES } from './listTypes';

export function ListEditorScreen({ route }) {
  const { listType } = route.params;
  const { title, purpose } = LIST_TYPES[listType];
  const { tw } = useTheme();
  const itemSheet = useDisclosure();
  const itemsQuery = listEndpoints.listItems.useQuery(listType);
  const moveListItem = useCommand(listEndpoints.moveListItem, 'Not moved');

  function renderListItem({ item, index }) {
    const renderMoveButton = (icon, direction, offset) => (
      <IconButton
        icon={icon}
        iconSize={20}
        color="textSecondary"
        label={`Move ${item.value} ${direction}`}
        disabled={!itemsQuery.data[index + offset]}
        onPress={() => moveListItem({ id: item.id, listType, offset })}
      />
    );
    return (
      <Card style={tw`mb-2`}>
        <ListRow
          title={listType === 'fuse' ? `${item.value} A` : item.value}
          subtitle={item.description}
          onPress={() => itemSheet.open(item)}
          actions={
            <>
              {renderMoveButton('arrowUp', 'up', -1)}
              {renderMoveButton('arrowDown', 'down', 1)}
            </>
          }
        />
      </Card>
    );
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          icon="plus"
          label="Add to list"
          onPress={() =>
            itemSheet.open({ listType, value: '', description: '' })
          }
          style={tw`flex-1`}
        />
      }
    >
      <QueryView query={itemsQuery}>
        {listItems => (
          <CardList
            data={listItems}
            renderItem={renderListItem}
            ListHeaderComponent={
              listItems.length > 0 && (
                <Text variant="secondary" style={tw`mx-1 mt-1 mb-3`}>
                  {purpose} Tap one to rename or remove it.
                </Text>
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon="list"
                title="This list is empty"
                message={purpose}
              />
            }
          />
        )}
      </QueryView>
      {itemSheet.isOpen && (
        <ListItemSheet listItem={itemSheet.value} onClose={itemSheet.close} />
      )}
    </Screen>
  );
}
