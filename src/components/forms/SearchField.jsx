import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { VERBATIM_INPUT_PROPS } from './formRules';
import { TextField } from './TextField';

/** `suffix` gives way to a clear button while the field has text. */
export function SearchField({ value, onChangeText, suffix, ...props }) {
  const { tw } = useTheme();
  return (
    <TextField
      role="searchbox"
      aria-label={props.placeholder}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      prefix={
        <View style={tw`-mr-1 pl-3`}>
          <Icon name="search" color="textSecondary" />
        </View>
      }
      suffix={
        value === '' ? (
          suffix
        ) : (
          <IconButton
            icon="close"
            iconSize={20}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...VERBATIM_INPUT_PROPS}
      {...props}
    />
  );
}
