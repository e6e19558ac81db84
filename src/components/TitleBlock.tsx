import { Column } from './Stack';
import { ThemedText } from './ThemedText';
import type { ColorName } from '../theme/palettes';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  color?: ColorName;
  /** Applies to the title and to the subtitle. */
  numberOfLines?: number;
}

/** A title over a caption, taking the remaining width of a row. */
export function TitleBlock({ title, subtitle, color, numberOfLines }: TitleBlockProps) {
  return (
    <Column isFlexible>
      <ThemedText variant="bodyStrong" color={color} numberOfLines={numberOfLines}>
        {title}
      </ThemedText>
      {subtitle !== undefined && (
        <ThemedText variant="caption" color="onSurfaceVariant" numberOfLines={numberOfLines}>
          {subtitle}
        </ThemedText>
      )}
    </Column>
  );
}
