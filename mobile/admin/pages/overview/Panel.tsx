import { View, type ViewProps } from "react-native";
import { Card } from "@/components/common/Card";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { useStyles } from "./overview.styles";

export function Panel({
  title,
  note,
  style,
  children,
}: ViewProps & { title: string; note?: string }) {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={title} style={[styles.panel, style]}>
      <View>
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
        {note ? (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

interface Bar {
  name: string;
  figure: string;
  fraction: number;
}

export function Bars({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {bars.map(({ name, figure, fraction }) => (
        <View key={name} role="group" aria-label={name}>
          <View style={styles.barTitle}>
            <Text style={styles.name}>{name}</Text>
            <Text variant="caption" tone="muted">
              {figure}
            </Text>
          </View>
          <ProgressBar fraction={fraction} />
        </View>
      ))}
    </View>
  );
}
