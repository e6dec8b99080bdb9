import type { Page } from "@pulse/domain/schemas/review";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useResource } from "@/admin/data/useResource";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Text } from "@/components/common/Text";
import { Loaded } from "./Loaded";
import { useStyles } from "./parts.styles";

interface PagedListProps<Item> {
  path: string;
  query?: object;
  /** What to say when there is nothing. */
  empty: string;
  /** Gives a keyed row. */
  children: (item: Item) => ReactElement;
}

export function NothingHere({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState icon="file-tray-outline" title={t("admin.list.empty")} message={message} />
    </Card>
  );
}

function Pages<Item>({ path, query, empty, children }: PagedListProps<Item>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [cursors, setCursors] = useState<string[]>([]);
  const result = useResource<Page<Item>>(path, { query: { ...query, cursor: cursors.at(-1) } });
  const next = result?.ok ? result.data.next_cursor : null;
  const isOnlyPage = cursors.length === 0 && !next;
  return (
    <>
      <Loaded result={result}>
        {({ items }) =>
          items.length > 0 ? (
            <Card rows>{items.map(children)}</Card>
          ) : (
            <NothingHere message={isOnlyPage ? empty : t("admin.list.emptyPage")} />
          )
        }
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
export function PagedList<Item>(props: PagedListProps<Item>) {
  return <Pages key={JSON.stringify(props.query)} {...props} />;
}
