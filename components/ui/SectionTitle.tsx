import { Text } from './Text';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps) {
  return (
    <Text role="heading" variant="label" tone="secondary" className="px-1">
      {title}
    </Text>
  );
}
