import type { ComponentProps, ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, "children"> & {
  children: ReactNode;
};

/** The base of every tappable part: a button by default, with the platform's press feedback. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  return (
    <TouchableRipple borderless role="button" {...props}>
      {/* biome-ignore lint/complexity/noUselessFragments: TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
