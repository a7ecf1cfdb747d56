import { Card, Divider, Text, useIsShortScreen } from '../../../shared/components';

/** The task of a writing or speaking item, with `hint` in the interface language. */
export function Prompt({ text, hint }) {
  const isShortScreen = useIsShortScreen();
  return (
    <Card>
      <Text variant={isShortScreen ? 'label' : 'target'} role="heading">
        {text}
      </Text>
      <Divider />
      <Text variant="small">{hint}</Text>
    </Card>
  );
}
