import type { ReactNode } from "react";
import { SectionList, View } from "react-native";
import { useStyles } from "./RowList.styles";
import { SectionTitle } from "./SectionTitle";

export interface RowGroup<T> {
  key: string;
  title?: string;
  data: readonly T[];
}

export interface RowListProps<T> {
  groups: readonly RowGroup<T>[];
  renderRow: (item: T) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
  /** For a list that is inside a card already. */
  isPlain?: boolean;
}

/** Looks like `Card rows`, for lists too long to draw at once. It scrolls by itself. */
export function RowList<T extends { id: string }>(props: RowListProps<T>) {
  const { groups, renderRow, header, footer, onEndReached, isPlain } = props;
  const styles = useStyles();
  return (
    <SectionList<T, RowGroup<T>>
      sections={groups}
      tabIndex={0}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={7}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={!isPlain && styles.content}
      ListHeaderComponent={
        header ? <View style={isPlain ? styles.plainHeader : styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        <View style={[styles.footer, isPlain && styles.plainFooter]}>{footer}</View>
      }
      renderSectionHeader={({ section: { title } }) =>
        title ? (
          <View style={styles.title}>
            <SectionTitle>{title}</SectionTitle>
          </View>
        ) : null
      }
      renderItem={({ item, index, section: { data } }) => (
        <View
          style={
            isPlain
              ? [styles.plainRow, index > 0 && styles.divided]
              : [styles.row, index === 0 && styles.first, index === data.length - 1 && styles.last]
          }
        >
          {renderRow(item)}
        </View>
      )}
    />
  );
}
