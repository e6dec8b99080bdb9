import type { ReactNode } from "react";
import { SectionList, View } from "react-native";
import { useStyles } from "./RowList.styles";
import { SectionTitle } from "./SectionTitle";

export interface RowGroup<T> {
  key: string;
  title?: string;
  data: readonly T[];
}

interface RowListProps<T> {
  groups: readonly RowGroup<T>[];
  renderRow: (item: T) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** Looks like `Card rows`, for lists too long to draw at once. It scrolls by itself. */
export function RowList<T extends { id: string }>(props: RowListProps<T>) {
  const { groups, renderRow, header, footer, onEndReached } = props;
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
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderSectionHeader={({ section: { title } }) =>
        title ? (
          <View style={styles.title}>
            <SectionTitle>{title}</SectionTitle>
          </View>
        ) : null
      }
      renderItem={({ item, index, section: { data } }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === data.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
    />
  );
}
