import { mergeClasses } from './merge-classes';
import { Text } from './text';

interface SectionHeadingProps {
  title: string;
  className?: string;
}

export function SectionHeading({ title, className }: SectionHeadingProps) {
  return (
    <Text
      role="heading"
      variant="caption"
      className={mergeClasses('pt-1 font-semibold uppercase tracking-[0.4px]', className)}
    >
      {title}
    </Text>
  );
}
