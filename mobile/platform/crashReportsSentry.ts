import {
  captureException,
  init,
  type ErrorEvent,
  type Exception,
  type StackFrame,
} from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

/** Those that catch errors and tidy their stacks. The others gather context, such as URLs and taps. */
const INTEGRATIONS = [
  "ReactNativeErrorHandlers",
  "GlobalHandlers",
  "Dedupe",
  "RewriteFrames",
  "SdkInfo",
];

const BUNDLE = /[\w.-]+\.(js|jsbundle|bundle)$/;

/** What names no line of a bundle holds a page's URL, or is a line of the message misread. */
function bareFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames.flatMap(({ filename = "", function: name, lineno, colno, in_app }) => {
    const bundle = BUNDLE.exec(filename)?.[0];
    if (!bundle || lineno === undefined) return [];
    return { filename: `app:///${bundle}`, function: name, lineno, colno, in_app };
  });
}

/** The message goes whole: no pattern could tell a venue's name from other words. */
function bareException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: "Message withheld",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: bareFrames(stacktrace?.frames) },
  };
}

/** Names what may leave, so that whatever a later SDK adds stays on the device. */
function bareEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    tags: { os: Platform.OS },
    exception: { values: event.exception?.values?.map(bareException) },
  };
}

export function startSentry(dsn: string): (error: unknown) => void {
  const { version, ios } = Constants.expoConfig ?? {};
  init({
    dsn,
    // The SDK would ask its native half, which is off.
    release: `pulse@${version}+${ios?.buildNumber}`,
    // The native SDKs send reports that bypass `beforeSend`, with an id of the installation.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: bareEvent,
  });
  return (error) => void captureException(error);
}
