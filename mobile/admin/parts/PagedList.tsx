import type { Page } from "@pulse/domain/schemas/review";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRead } from "@/admin/data/hooks";
import type { Result } from "@/api/result";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Text } from "@/components/common/Text";
import { HasLeft } from "./Entry";
import { Loaded } from "./Loaded";
import { useStyles } from "./parts.styles";

interface RowsProps<Item> {
  keyOf: (item: Item) => string;
  /** For a queue that is worked by single clicks. See `useRows`. */
  isSteady?: boolean;
  /** What to say when there is nothing. */
  empty: string;
  children: (item: Item) => ReactNode;
}

interface PagedListProps<Query, Answer extends Page<unknown>> extends RowsProps<
  Answer["items"][number]
> {
  /** Names the list among the cached reads. */
  name: string;
  list: (query: Query & { cursor?: string }) => Promise<Result<Answer>>;
  query?: Query;
  header?: (answer: Answer) => ReactNode;
}

function NothingHere({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState icon="file-tray-outline" title={t("admin.list.empty")} message={message} />
    </Card>
  );
}

/**
 * In a steady list a row that has left keeps its place, and new ones join at the end. So nothing
 * slides under the pointer, and a second click cannot judge a row that was never read.
 */
function useRows<Item>(items: Item[], { keyOf, isSteady }: RowsProps<Item>): Item[] {
  const [shown, setShown] = useState({ items, rows: items });
  if (!isSteady) return items;
  if (shown.items !== items) {
    const rows = new Map([...shown.rows, ...items].map((item) => [keyOf(item), item]));
    setShown({ items, rows: [...rows.values()] });
  }
  return shown.rows;
}

function Rows<Item>({ items, ...props }: RowsProps<Item> & { items: Item[] }) {
  const rows = useRows(items, props);
  if (rows.length === 0) return <NothingHere message={props.empty} />;
  return (
    <Card rows>
      {rows.map((item) => (
        <HasLeft key={props.keyOf(item)} value={!items.includes(item)}>
          {props.children(item)}
        </HasLeft>
      ))}
    </Card>
  );
}

function Pages<Query, Answer extends Page<unknown>>(props: PagedListProps<Query, Answer>) {
  const { name, list, query, header, empty, ...rows } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const [cursors, setCursors] = useState<string[]>([]);
  const cursor = cursors.at(-1);
  const read = useRead([name, query, cursor], () => list({ ...query!, cursor }));
  const next = read.data?.next_cursor;
  const isOnlyPage = cursors.length === 0 && !next;
  return (
    <>
      <Loaded key={cursor} read={read}>
        {(answer) => (
          <>
            {header?.(answer)}
            <Rows
              {...rows}
              items={answer.items}
              empty={isOnlyPage ? empty : t("admin.list.emptyPage")}
            />
          </>
        )}
      </Loaded>
      {!isOnlyPage && (
        <View style={[styles.line, styles.spread]}>
          <Button
            label={t("admin.list.previous")}
            variant="outline"
            disabled={cursors.length === 0}
            onPress={() => setCursors(cursors.slice(0, -1))}
          />
          <Text tone="muted">{t("admin.list.page", { page: cursors.length + 1 })}</Text>
          <Button
            label={t("admin.list.next")}
            variant="outline"
            disabled={!next}
            onPress={() => setCursors([...cursors, next!])}
          />
        </View>
      )}
    </>
  );
}

/** A list from the server, a page at a time. Another query starts again at the first page. */
export function PagedList<Query, Answer extends Page<unknown>>(
  props: PagedListProps<Query, Answer>
) {
  return <Pages key={JSON.stringify(props.query)} {...props} />;
}
