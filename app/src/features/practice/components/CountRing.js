import { ProgressRing, Text } from '../../../shared/components';

const LARGE_SIZE = 64;

export function CountRing({ value, max, size }) {
  return (
    <ProgressRing value={value} max={max} size={size} strokeWidth={5}>
      <Text
        variant={size >= LARGE_SIZE ? 'label' : 'caption'}
        weight="bold"
        color="heading"
        maxFontSizeMultiplier={1.1}
      >
        {`${value}/${max}`}
      </Text>
    </ProgressRing>
  );
}
