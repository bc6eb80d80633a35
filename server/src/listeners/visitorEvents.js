import * as web from "../channels/web/visitors.js";

const newsForVisitor = (app, { conversation: { businessId }, threadKey: visitorId, messages }) =>
  [...messages.values()]
    .filter(({ before, after }) => !before && web.VISIBLE_DIRECTIONS.includes(after.direction))
    .map(({ after }) => ({
      room: web.visitorRoom({ businessId, visitorId }),
      message: web.forVisitor(app, after),
    }));

export const afterCommit = (app, { chats }) => {
  const news = chats
    .filter(({ conversation }) => conversation.channel === "web")
    .flatMap((chat) => newsForVisitor(app, chat));
  if (news.length > 0) app.bus.publish(web.VISITOR_MESSAGES, news);
};
