import { View } from "react-native";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { Attachments } from "../attachments";
import { isWebLink } from "../openLink";
import { FullEmail } from "./FullEmail";
import { MessageText } from "./MessageText";
import { Caption, ContactCard, LinkButton, Location, Quote } from "./parts";

const originOf = ({ campaignId, templateId, details = {} }) => {
  if (details.forwarded) return t("conversation.forwarded");
  if (!campaignId && !templateId) return null;
  const origin = t(campaignId ? "conversation.campaign" : "conversation.template");
  return [origin, details.templateName].filter(Boolean).join(" · ");
};

const Placeholder = ({ children, tone }) => (
  <Text tone={tone} className="italic">
    {children}
  </Text>
);

// A location's or a contact's body only repeats its details, for search and previews.
const Content = ({ message: { kind, body, details = {} }, tone }) => {
  if (kind === "unsupported") return <Placeholder tone={tone}>{body}</Placeholder>;
  if (details.location) return <Location location={details.location} tone={tone} />;
  if (details.contacts?.length > 0) {
    return details.contacts.map((contact, index) => (
      <ContactCard key={index} contact={contact} tone={tone} />
    ));
  }
  return Boolean(body) && <MessageText text={body} tone={tone} />;
};

const Parts = ({ message, tone }) => {
  const { body, attachments = [], buttons = [], details = {} } = message;
  const { header, footer, quote, referral, subject } = details;
  const hasOnlySubject = !body && attachments.length === 0 && subject;
  return (
    <>
      <Caption tone={tone}>{originOf(message)}</Caption>
      {referral && (
        <Caption tone={tone}>
          {t("conversation.fromAd", { headline: referral.headline ?? "" })}
        </Caption>
      )}
      {quote && <Quote quote={quote} tone={tone} />}
      {Boolean(header || hasOnlySubject) && (
        <Text variant="message" weight="bold" tone={tone}>
          {header ?? subject}
        </Text>
      )}
      <Attachments message={message} tone={tone} />
      <Content message={message} tone={tone} />
      <Caption tone={tone} weight="regular">
        {footer}
      </Caption>
      {details.hasFullText && <FullEmail message={message} tone={tone} />}
      {isWebLink(referral?.url) && (
        <LinkButton label={t("conversation.openAd")} url={referral.url} tone={tone} />
      )}
      {buttons.map((button, index) => (
        <LinkButton key={index} {...button} tone={tone} />
      ))}
    </>
  );
};

/** A customer's message or a reply to it, with the reaction that it got. */
export const Bubble = ({ message }) => {
  const { direction, status, refusal, details: { deleted, reaction } = {} } = message;
  const incoming = direction === "in";
  const fill = refusal || status === "failed" ? "bg-accent/70" : "bg-accent";
  const [look, tone] = incoming
    ? ["rounded-bl-[4px] bg-incoming", "text"]
    : [`rounded-br-[4px] ${fill}`, "onAccent"];
  return (
    <>
      <View className={`gap-1 rounded-[20px] px-4 py-2.5 ${look}`}>
        {deleted ? (
          <Placeholder tone={tone}>{t("conversation.deleted")}</Placeholder>
        ) : (
          <Parts message={message} tone={tone} />
        )}
      </View>
      {Boolean(reaction) && (
        <View
          accessible
          role="img"
          aria-label={t("conversation.reaction", { emoji: reaction })}
          className={`mx-3 -mt-2 rounded-full border border-border bg-surface px-1.5 py-0.5 ${incoming ? "self-end" : "self-start"}`}
        >
          <Text variant="small">{reaction}</Text>
        </View>
      )}
    </>
  );
};
