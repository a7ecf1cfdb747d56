import { View } from 'react-native';

import { createStyles } from '../theme';
import { Button } from './Button';

/** Centred text buttons for the secondary actions of a footer. Falsy `actions` are skipped. */
export function ActionRow({ actions, isDisabled, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {actions.filter(Boolean).map((action) => (
        <Button
          key={action.label}
          isCompact
          variant="text"
          isDisabled={isDisabled}
          cooldownKey={action.label}
          {...action}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
  },
}));
