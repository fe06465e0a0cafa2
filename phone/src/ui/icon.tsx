import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { resolveColor, useTheme, type ContentColor } from './theme';

/** Import each from `lucide-react-native/icons/NAME`; the package's root would bundle every icon. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ContentColor;
  /** A literal color for an icon on a solid fill. Overrides `color`. */
  tintColor?: string;
  /** Mirrors an arrow or chevron in right-to-left layouts. */
  isDirectional?: boolean;
}

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** Hidden from screen readers: the text or control beside it carries the meaning. */
// Memoized, because a recycled list row keeps its icons, and each is a tree of SVG views.
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'primary',
  tintColor,
  isDirectional = false,
}: IconProps): ReactNode {
  const { colors, direction } = useTheme();
  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && MIRRORED_STYLE}>
      <Glyph size={size} color={tintColor ?? resolveColor(colors, color)} />
    </View>
  );
});
