import Svg, { Path } from "react-native-svg";

import { type ColorName, useTheme } from "@/lib/ui/theme";

export function Logo({ size = 28, color = "accent" }: { size?: number; color?: ColorName }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M8 22 21 9 11 35 35 11 23 39 40 25"
        fill="none"
        stroke={colors[color]}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
