import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Failure } from "@/api/result";
import { failureText } from "@/i18n/failureText";
import { Button, type ButtonProps } from "./Button";
import { useStyles } from "./EmptyState.styles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon?: IconName;
  /** Takes the icon's place. */
  picture?: ReactNode;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Says why there is nothing to show, and what to do next. It fills the room that it is given. */
export function EmptyState(props: EmptyStateProps) {
  const { icon, picture, title, message, action, secondaryAction } = props;
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {picture}
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={30} tone="primary" />
        </View>
      )}
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="outline" {...secondaryAction} />}
      </View>
    </View>
  );
}

interface OfflineStateProps {
  onRetry: () => void;
  retrying?: boolean;
  /** Without it, the cause is taken to be the connection. */
  failure?: Failure;
  /** Leaves the picture out, so that Retry shows above a keyboard. */
  isTerse?: boolean;
}

/** For content that could not be fetched and has no cached copy. */
export function OfflineState({ onRetry, retrying, failure, isTerse }: OfflineStateProps) {
  const { t } = useTranslation();
  const isServers = failure && (failure.kind !== "unreachable" || failure.hasTimedOut);
  return (
    <EmptyState
      icon={isTerse ? undefined : "cloud-offline-outline"}
      title={t(isServers ? "common.notAnswering" : "common.offlineTitle")}
      message={isServers ? failureText(failure) : t("common.offlineBody")}
      action={{ label: t("common.retry"), onPress: () => onRetry(), loading: retrying }}
    />
  );
}
