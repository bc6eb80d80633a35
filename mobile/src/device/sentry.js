import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { toCrashReport } from "#core/crashReport";

export const { captureException, close } = Sentry;

export const start = (dsn) => {
  const { slug, version } = Constants.expoConfig;
  Sentry.init({
    dsn,
    release: `${slug}@${version}`,
    initialScope: { tags: { os: Platform.OS } },
    beforeSend: toCrashReport,
    // The native SDKs send reports of their own, which `beforeSend` never sees.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => name !== "Breadcrumbs"),
  });
};
