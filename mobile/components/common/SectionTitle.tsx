import { space } from "@/theme/tokens";
import { Text } from "./Text";

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="strong" role="heading" aria-level={2} style={{ marginTop: space.sm }}>
      {children}
    </Text>
  );
}
