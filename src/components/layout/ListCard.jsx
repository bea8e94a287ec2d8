import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Card } from './Card';

/** A card with a divider between its rows. */
export function ListCard({ children }) {
  const { tw } = useTheme();
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold style={tw`mx-3.5`} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
