import { NOTIFYING_CHANNELS, SCOPES } from "#core/notifications/settings";
import { CHANNEL_ICONS } from "../../../components/Avatar";
import { Section } from "../../../components/Card";
import { Chip, ChipChoice, ChipRow } from "../../../components/Chip";
import { t } from "../../../i18n";

const SCOPE_OPTIONS = SCOPES.map((value) => ({ value, label: t(`notifications.scopes.${value}`) }));

export const ScopeSection = ({ settings: { scope, channels }, change }) => {
  const flip = (flipped) =>
    change({
      channels: NOTIFYING_CHANNELS.filter((each) => channels.includes(each) !== (each === flipped)),
    });
  return (
    <>
      <Section title={t("notifications.scope")}>
        <ChipChoice
          label={t("notifications.scope")}
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={(value) => change({ scope: value })}
        />
      </Section>
      <Section title={t("notifications.channels")}>
        <ChipRow role="group" aria-label={t("notifications.channels")}>
          {NOTIFYING_CHANNELS.map((channel) => (
            <Chip
              key={channel}
              role="checkbox"
              icon={CHANNEL_ICONS[channel]}
              label={t(`common.channels.${channel}`)}
              selected={channels.includes(channel)}
              onPress={() => flip(channel)}
            />
          ))}
        </ChipRow>
      </Section>
    </>
  );
};
