import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { BottomSheet } from './BottomSheet';

/** `actions` are ListRow props; falsy entries are skipped. Each closes the sheet. */
export function ActionSheet({ actions, onClose, ...props }) {
  return (
    <BottomSheet onClose={onClose} {...props}>
      <ListCard>
        {actions.filter(Boolean).map(({ onPress, ...action }) => (
          <ListRow
            key={action.title}
            accessory={null}
            onPress={() => {
              onClose();
              return onPress();
            }}
            {...action}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
