import { View } from "react-native";
import { renderTemplate } from "#core/templates";
import { t } from "../i18n";
import { Section } from "./Card";
import { Text } from "./Text";

/** The message as the customer will read it. */
export const TemplatePreview = ({ template, variables }) => {
  const { header, body, footer, buttons } = renderTemplate(template, variables);
  return (
    <Section title={t("templates.preview")}>
      <View className="overflow-hidden rounded-card border border-border bg-surface">
        <View className="gap-1 px-4 py-3">
          {header && (
            <Text variant="message" weight="bold">
              {header}
            </Text>
          )}
          <Text variant="message" tone={body ? "text" : "muted"}>
            {body || t("templates.previewEmpty")}
          </Text>
          {footer && (
            <Text variant="small" tone="muted">
              {footer}
            </Text>
          )}
        </View>
        {buttons.map(({ label, url }, position) => (
          <View key={position} className="border-t border-border px-4 py-2.5">
            <Text tone="accentText" weight="semibold" className="text-center">
              {label}
            </Text>
            {Boolean(url) && (
              <Text variant="caption" tone="muted" numberOfLines={2} className="text-center">
                {url}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Section>
  );
};
