import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "./Divider";

/** Stacks a few rows with a line between each two. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}
