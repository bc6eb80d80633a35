export default (http, app) => {
  http.get("/app-settings", { schema: { summary: "What the operator set for the app" } }, () => ({
    sentryDsn: app.config.sentryDsn ?? null,
  }));
};
