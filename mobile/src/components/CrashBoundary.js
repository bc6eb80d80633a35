import { reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { reportCrash } from "../device/crashReports";
import { t } from "../i18n";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

const onCrash = (error) => {
  SplashScreen.hide();
  reportCrash(error);
};

/** Reports a crash beneath it and offers a restart, and with `onBack` a way to the Inbox too. */
export const CrashBoundary = ({ onBack, children }) => (
  <ErrorBoundary
    onError={onCrash}
    onReset={onBack}
    fallbackRender={({ resetErrorBoundary }) => (
      <View role="alert" className="flex-1 bg-page">
        <EmptyState
          icon={TriangleAlert}
          title={t("settings.crash.title")}
          hint={t("settings.crash.hint")}
          action={onBack && { label: t("settings.crash.back"), onPress: resetErrorBoundary }}
        >
          <Button
            kind="link"
            label={t("settings.crash.restart")}
            onPress={() => reloadAppAsync()}
          />
        </EmptyState>
      </View>
    )}
  >
    {children}
  </ErrorBoundary>
);
