import { Card, Text } from '../../../shared/components';

export function Passage({ text }) {
  return (
    <Card>
      <Text color="strong">{text}</Text>
    </Card>
  );
}
