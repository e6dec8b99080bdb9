import { Children, Fragment, isValidElement } from "react";
import { View, type ViewProps } from "react-native";
import { useStyles } from "./Card.styles";

interface CardProps extends ViewProps {
  /** For a group of `Row`s: no padding, and a line between the children. */
  rows?: boolean;
}

export function Card({ rows = false, style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, !rows && styles.padded, style]}>
      {rows
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}
